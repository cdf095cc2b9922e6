import type { CaptureUpload } from "~/api/generated";
import type { DeviceServices } from "~/device/device-services";
import { getPayloadKey, type QueuedCapture } from "./capture-queue-store";

export class MissingPayloadError extends Error {}

async function getFormPart(services: DeviceServices, key: string): Promise<Blob> {
  const part = await services.payloads.getFormPart(key);
  if (part === null) throw new MissingPayloadError(`no file is stored for key=${key}`);
  return part;
}

async function transcribeVoiceNote(
  services: DeviceServices,
  { id, source, durationMs }: QueuedCapture,
): Promise<string | null> {
  if (source !== "voice") return null;
  const uri = await services.payloads.getUri(getPayloadKey(id, 0));
  return uri === null ? null : services.transcribeRecording(uri, durationMs ?? 0);
}

export async function buildCaptureBody(
  services: DeviceServices,
  capture: QueuedCapture,
): Promise<CaptureUpload> {
  const { id, source, capturedAt, locale, text } = capture;
  const files = await Promise.all(
    capture.files.map((_file, index) => getFormPart(services, getPayloadKey(id, index))),
  );
  const transcript = await transcribeVoiceNote(services, capture);
  return { id, source, capturedAt, locale, text, transcript, files };
}

/** The generated serializer would encode expo-file-system's `File` as JSON, since it is no `Blob`. */
export function serializeCaptureBody({ files = [], ...fields }: CaptureUpload): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value) formData.append(name, value);
  }
  for (const file of files) formData.append("files", file);
  return formData;
}
