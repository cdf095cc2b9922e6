import Info from "lucide-react-native/icons/info";

import { InlineMessage } from "~/components/ui/InlineMessage";
import { describeReminderOffset } from "~/utils/reminders";

/** For an event on an Outlook calendar. Renders nothing unless a reminder would be dropped. */
export function SingleReminderNotice({ reminderMinutes }: { reminderMinutes: readonly number[] }) {
  if (reminderMinutes.length <= 1) return null;
  const keptReminder = describeReminderOffset(Math.min(...reminderMinutes)).toLowerCase();
  return <InlineMessage icon={Info}>Outlook keeps one reminder: {keptReminder}</InlineMessage>;
}
