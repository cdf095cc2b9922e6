import { randomUUID } from "expo-crypto";

import { secureStorage } from "./secure-storage";

const STORAGE_KEY = "daycatch.installationId";

// Concurrent callers on the first launch all store this one value.
const newInstallationId = randomUUID();

export async function getInstallationId(): Promise<string> {
  const storedId = await secureStorage.getItem(STORAGE_KEY);
  if (storedId !== null) return storedId;
  await secureStorage.setItem(STORAGE_KEY, newInstallationId);
  return newInstallationId;
}
