import type { DeviceServices, LocalFile, SharedContent } from "~/device/device-services";
import { saveCapture, type CaptureContent } from "./capture-queue";
import type { ReceivedShare } from "./received-share-store";

const MAX_IMAGES_PER_CAPTURE = 10;
const LINK_PATTERN = /^https?:\/\/\S+$/i;

// Mail apps often send an attachment as application/octet-stream, so the name counts as well.
function isImage({ mimeType, name }: LocalFile): boolean {
  return mimeType.startsWith("image/") || /\.(heic|jpe?g|png|webp)$/i.test(name);
}

function isDocument({ mimeType, name }: LocalFile): boolean {
  return (
    /^(application\/pdf|text\/(calendar|html|plain))/.test(mimeType) || /\.(ics|pdf)$/i.test(name)
  );
}

/** Images that are shared together are read together, as the pages of one capture. */
function splitIntoCaptures({ text, title, files }: SharedContent): CaptureContent[] {
  const contents: CaptureContent[] = [];

  const trimmedText = text?.trim();
  if (trimmedText) {
    const source = LINK_PATTERN.test(trimmedText) ? "share_url" : "share_text";
    contents.push({ source, text: trimmedText, title });
  }

  const images = files.filter(isImage);
  while (images.length > 0) {
    contents.push({ source: "share_image", files: images.splice(0, MAX_IMAGES_PER_CAPTURE) });
  }

  for (const file of files) {
    if (!isImage(file) && isDocument(file)) contents.push({ source: "share_file", files: [file] });
  }
  return contents;
}

/** Resizes one image at a time to limit memory. The server reports an undecodable one. */
async function resizeImages(services: DeviceServices, files: LocalFile[]): Promise<LocalFile[]> {
  const results: LocalFile[] = [];
  for (const file of files) {
    results.push(isImage(file) ? await services.media.resizeImage(file).catch(() => file) : file);
  }
  return results;
}

/** Saves the supported parts of `content` to the queue. Needs no session and no connection. */
export async function saveSharedContent(
  services: DeviceServices,
  content: SharedContent,
): Promise<ReceivedShare> {
  const files = await resizeImages(services, content.files);
  const results = await Promise.allSettled(
    splitIntoCaptures({ ...content, files }).map((part) => saveCapture(services, part)),
  );
  const captures = results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
  const unsupportedFiles = files.filter((file) => !isImage(file) && !isDocument(file));
  const isEmpty = results.length === 0 && files.length === 0;

  return {
    captures,
    unsupportedCount: isEmpty ? 1 : unsupportedFiles.length,
    failedCount: results.length - captures.length,
  };
}
