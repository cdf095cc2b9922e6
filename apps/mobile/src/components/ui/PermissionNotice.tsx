import type { LucideIcon } from "lucide-react-native";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";

import { useDeviceServices } from "~/device/DeviceServicesContext";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { WarningNotice } from "./WarningNotice";

export function OpenSettingsButton(buttonProps: Pick<ActionButtonProps, "variant" | "size">) {
  const { openSettings } = useDeviceServices();
  return (
    <ActionButton
      label="Open Settings"
      trailingIcon={ArrowUpRight}
      onPress={() => void openSettings()}
      {...buttonProps}
    />
  );
}

export function PermissionNotice(noticeProps: {
  icon: LucideIcon;
  title: string;
  message: string;
}) {
  return (
    <WarningNotice {...noticeProps}>
      <OpenSettingsButton variant="secondary" size="compact" />
    </WarningNotice>
  );
}
