import { del, get, set } from "idb-keyval";

import type { PayloadStore } from "~/device/device-services";
import { readBlob } from "./files";

export const payloads: PayloadStore = {
  saveFile: async (key, file) => {
    await set(key, new File([await readBlob(file.uri)], file.name, { type: file.mimeType }));
  },
  getUri: async (key) => {
    const file = await get<File>(key);
    return file ? URL.createObjectURL(file) : null;
  },
  getFormPart: async (key) => (await get<File>(key)) ?? null,
  deleteFile: (key) => del(key),
};
