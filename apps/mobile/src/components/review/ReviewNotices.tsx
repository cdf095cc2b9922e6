import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ListEnd from "lucide-react-native/icons/list-end";

import type { CaptureResponse, DraftResponse } from "~/api/generated";
import { DeviceCalendarNotice } from "~/components/calendars/DeviceCalendarNotice";
import { StatusBanner } from "~/components/ui/StatusBanner";
import { describeUnverifiedCalendars } from "~/utils/conflicts";
import { formatCount } from "~/utils/text";

// Each notice applies to the whole capture, and renders nothing when it does not apply.

export function DroppedEventsBanner({ capture: { droppedCount } }: { capture: CaptureResponse }) {
  if (droppedCount === 0) return null;
  return (
    <StatusBanner
      tone="warning"
      icon={ListEnd}
      title={`${formatCount(droppedCount, "more event")} didn’t fit`}
      message="The limit is 25. Capture the rest separately."
    />
  );
}

export function NoCalendarNotice({ drafts }: { drafts: readonly DraftResponse[] }) {
  if (drafts.every(({ targetCalendarId }) => targetCalendarId !== null)) return null;
  return (
    <>
      <StatusBanner
        tone="warning"
        icon={CalendarPlus}
        title="No calendar to add to"
        message="Your drafts will wait in the Inbox."
      />
      <DeviceCalendarNotice />
    </>
  );
}

export function UnverifiedCalendarsBanner({ drafts }: { drafts: readonly DraftResponse[] }) {
  const calendars = drafts.flatMap(({ check }) => check?.calendars ?? []);
  const title = describeUnverifiedCalendars({ calendars });
  if (title === undefined) return null;
  return (
    <StatusBanner
      tone="warning"
      icon={CloudOff}
      title={title}
      message="There may be an overlap that we can’t see."
    />
  );
}
