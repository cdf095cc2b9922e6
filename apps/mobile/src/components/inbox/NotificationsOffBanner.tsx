import BellOff from "lucide-react-native/icons/bell-off";

import { StatusBanner } from "~/components/ui/StatusBanner";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { usePermission } from "~/device/usePermission";

/** Renders nothing while notifications are allowed. */
export function NotificationsOffBanner() {
  const { openSettings } = useDeviceServices();
  const { status, request } = usePermission("notifications");
  if (status === undefined || status === "granted") return null;

  return (
    <StatusBanner
      icon={BellOff}
      title="Notifications are off"
      message="Check here after you share."
      link={
        status === "denied"
          ? { label: "Settings", onPress: () => void openSettings() }
          : { label: "Turn on", onPress: () => void request() }
      }
      className="mb-5"
    />
  );
}
