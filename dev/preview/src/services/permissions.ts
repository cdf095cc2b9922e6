import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { DeviceServices, PermissionName, PermissionStatus } from "~/device/device-services";

export const usePermissionStore = create<Record<PermissionName, PermissionStatus>>()(
  persist(
    (): Record<PermissionName, PermissionStatus> => ({
      calendar: "undetermined",
      camera: "undetermined",
      microphone: "undetermined",
      notifications: "undetermined",
    }),
    { name: "preview.permissions" },
  ),
);

// The dev panel runs in the parent window, which has its own copy of this store.
window.addEventListener("storage", () => void usePermissionStore.persist.rehydrate());

export function setPermission(name: PermissionName, status: PermissionStatus): void {
  usePermissionStore.setState({ [name]: status });
}

/** Grants each request without a prompt, unless the permission was denied beforehand. */
export const permissions: DeviceServices["permissions"] = {
  getStatus: (name) => Promise.resolve(usePermissionStore.getState()[name]),
  request: (name) => {
    if (usePermissionStore.getState()[name] === "undetermined") setPermission(name, "granted");
    return permissions.getStatus(name);
  },
};
