import * as SecureStore from "expo-secure-store";

import type { DeviceServices } from "../device-services";

// The background task reads the session while the phone is locked. THIS_DEVICE_ONLY keeps the
// installation id out of a backup that is restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: DeviceServices["secureStorage"] = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
