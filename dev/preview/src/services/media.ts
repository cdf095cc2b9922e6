import { DOCUMENT_MIME_TYPES, type DeviceServices, type LocalFile } from "~/device/device-services";
import { fitImageSize, JPEG_QUALITY } from "~/device/image-size";
import { createLocalFile, readBlob } from "./files";

function chooseFile(accept: string): Promise<LocalFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    const resolveSelection = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? createLocalFile(file, file.name) : null);
    };
    input.addEventListener("change", resolveSelection);
    input.addEventListener("cancel", resolveSelection);
    input.hidden = true;
    document.body.append(input);
    input.click();
  });
}

async function resizeImage(image: LocalFile): Promise<LocalFile> {
  const bitmap = await createImageBitmap(await readBlob(image.uri));
  const { width, height } = fitImageSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (context === null) throw new Error("OffscreenCanvas has no 2d context");
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return createLocalFile(jpeg, "photo.jpg");
}

async function chooseImage(): Promise<LocalFile | null> {
  const image = await chooseFile("image/*");
  return image && resizeImage(image);
}

export const media: DeviceServices["media"] = {
  takePhoto: chooseImage,
  pickPhoto: chooseImage,
  pickDocument: () => chooseFile(DOCUMENT_MIME_TYPES.join(",")),
  resizeImage,
};
