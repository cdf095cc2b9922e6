import { Directory, File, Paths } from "expo-file-system";

import type { PayloadStore } from "../device-services";

const MAX_FILE_NAME_LENGTH = 100;

// The system may empty the cache directory, so queued files are kept with the documents. Each has
// a directory of its own because the multipart part takes its name from the file.
function getDirectory(key: string): Directory {
  return new Directory(Paths.document, "capture-queue", key);
}

function findFile(key: string): File | null {
  const directory = getDirectory(key);
  const entries = directory.exists ? directory.list() : [];
  return entries.find((entry) => entry instanceof File) ?? null;
}

/** The sending app chooses `name`, which may hold path separators or URI delimiters. */
function sanitizeFileName(name: string): string {
  return name.replace(/[^\w .-]|^\.+/g, "_").slice(-MAX_FILE_NAME_LENGTH);
}

export const payloads: PayloadStore = {
  saveFile: async (key, file) => {
    const directory = getDirectory(key);
    directory.create({ intermediates: true });
    await new File(file.uri).copy(new File(directory, sanitizeFileName(file.name)));
  },
  getUri: (key) => Promise.resolve(findFile(key)?.uri ?? null),
  getFormPart: (key) => Promise.resolve(findFile(key)),
  deleteFile: (key) => {
    const directory = getDirectory(key);
    if (directory.exists) directory.delete();
    return Promise.resolve();
  },
};
