import CalendarOff from "lucide-react-native/icons/calendar-off";

import { PermissionNotice } from "~/components/ui/PermissionNotice";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { usePermission } from "~/device/usePermission";

const MESSAGES = {
  ios: "Apple calendars stay hidden until you allow full access in Settings.",
  android: "This phone’s calendars stay hidden until you allow access in Settings.",
};

/** Renders nothing unless the calendar permission is denied. */
export function DeviceCalendarNotice() {
  const { platform } = useDeviceServices();
  if (usePermission("calendar").status !== "denied") return null;
  return (
    <PermissionNotice
      icon={CalendarOff}
      title="Calendar access is off"
      message={MESSAGES[platform]}
    />
  );
}
