import Briefcase from "lucide-react-native/icons/briefcase";
import Star from "lucide-react-native/icons/star";

import { StatusBadge } from "~/components/ui/StatusBadge";
import { useMe } from "~/hooks/useMe";

export function CalendarMarkers({ calendarId }: { calendarId: string }) {
  const { data: me } = useMe();
  return (
    <>
      {me?.defaultCalendarId === calendarId && <StatusBadge label="Default" icon={Star} />}
      {me?.workCalendarId === calendarId && <StatusBadge label="Work calendar" icon={Briefcase} />}
    </>
  );
}
