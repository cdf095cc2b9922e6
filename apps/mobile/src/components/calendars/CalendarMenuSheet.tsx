import Briefcase from "lucide-react-native/icons/briefcase";
import Check from "lucide-react-native/icons/check";
import Star from "lucide-react-native/icons/star";

import type { CalendarResponse } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { Icon } from "~/components/ui/Icon";
import { IconTile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { SwitchRow } from "~/components/ui/SelectionRows";
import { useCalendars } from "~/hooks/useCalendars";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useMe } from "~/hooks/useMe";
import { useUpdateMe } from "~/hooks/useUpdateMe";
import { getProviderName } from "~/utils/accounts";

export function CalendarMenuSheet({
  calendar,
  onClose,
}: {
  calendar: CalendarResponse;
  onClose: () => void;
}) {
  const { data: me } = useMe();
  const { getCalendar } = useCalendars();
  const updateMe = useUpdateMe();
  const isOnline = useIsOnline();
  const account = getCalendar(calendar.id)?.account;
  const isWorkCalendar = me?.workCalendarId === calendar.id;
  const otherWorkCalendar = isWorkCalendar ? undefined : getCalendar(me?.workCalendarId);

  return (
    <ModalSheet
      title={calendar.name}
      subtitle={account && getProviderName(account)}
      subtitleDotColor={calendar.color}
      onClose={onClose}
      footer={<ActionButton label="Done" loading={updateMe.isPending} onPress={onClose} />}
    >
      <OfflineBanner />
      <ErrorBanner title="That wasn’t saved" error={updateMe.error} />
      <ListGroup>
        {me?.defaultCalendarId === calendar.id ? (
          <ListRow
            title="Your default calendar"
            subtitle="New events go here"
            leading={<IconTile icon={Star} tone="brand" />}
            trailing={<Icon icon={Check} tone="brand" />}
          />
        ) : (
          <ListRow
            title="Make default"
            subtitle="Send new events here"
            leading={<IconTile icon={Star} />}
            disabled={!isOnline}
            haptic="selection"
            onPress={() => updateMe.mutate({ defaultCalendarId: calendar.id })}
          />
        )}
        <SwitchRow
          title="Use for work blocks"
          subtitle={
            otherWorkCalendar
              ? `Instead of ${otherWorkCalendar.label}`
              : "Holds time for personal events"
          }
          leading={<IconTile icon={Briefcase} tone={isWorkCalendar ? "brand" : "neutral"} />}
          checked={isWorkCalendar}
          disabled={!isOnline}
          onChange={(isChecked) =>
            updateMe.mutate({ workCalendarId: isChecked ? calendar.id : null })
          }
        />
      </ListGroup>
    </ModalSheet>
  );
}
