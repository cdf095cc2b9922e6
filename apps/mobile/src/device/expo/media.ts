import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { DOCUMENT_MIME_TYPES, type DeviceServices, type LocalFile } from "../device-services";
import { fitImageSize, JPEG_QUALITY } from "../image-size";

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: "images", quality: 1 };

/** Encoding the pixels again also applies the EXIF orientation and drops the location. */
async function resizeImage(image: Pick<LocalFile, "uri">): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(image.uri);
  const original = await context.renderAsync();
  const resized = await context.resize(fitImageSize(original)).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Each bitmap holds tens of megabytes of native memory until it is released.
  for (const sharedObject of [context, original, resized]) sharedObject.release();
  return { uri, name: "photo.jpg", mimeType: "image/jpeg" };
}

async function resizeSelection(result: ImagePicker.ImagePickerResult): Promise<LocalFile | null> {
  const image = result.assets?.[0];
  return image ? resizeImage(image) : null;
}

export const media: DeviceServices["media"] = {
  takePhoto: async () => resizeSelection(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  pickPhoto: async () => resizeSelection(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  pickDocument: async () => {
    const result = await getDocumentAsync({ type: DOCUMENT_MIME_TYPES });
    const document = result.assets?.[0];
    if (!document) return null;
    const { uri, name, mimeType = "application/octet-stream" } = document;
    return { uri, name, mimeType };
  },
  resizeImage,
};
