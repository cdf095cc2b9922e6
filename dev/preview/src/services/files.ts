import type { LocalFile } from "~/device/device-services";

export function createLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type };
}

export async function readBlob(uri: string, headers?: HeadersInit): Promise<Blob> {
  const response = await fetch(uri, { headers });
  return response.blob();
}
