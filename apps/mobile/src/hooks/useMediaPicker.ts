import { useMutation } from "@tanstack/react-query";

import type { LocalFile } from "~/device/device-services";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { usePermission } from "~/device/usePermission";

export type PickerName = "camera" | "library" | "document";

/** Calls `onPick` unless the user cancels the picker or refuses the camera permission. */
export function useMediaPicker(onPick: (file: LocalFile, pickerName: PickerName) => void) {
  const { media } = useDeviceServices();
  const cameraPermission = usePermission("camera");

  const pickers = {
    camera: async () =>
      (await cameraPermission.request()) === "granted" ? media.takePhoto() : null,
    library: media.pickPhoto,
    document: media.pickDocument,
  };
  const { mutate, variables, isPending, isError } = useMutation({
    mutationFn: (pickerName: PickerName) => pickers[pickerName](),
    onSuccess: (file, pickerName) => file && onPick(file, pickerName),
  });

  return {
    openPicker: mutate,
    lastPickerName: variables ?? "camera",
    isPicking: isPending,
    isError,
    isCameraDenied: cameraPermission.status === "denied",
  };
}
