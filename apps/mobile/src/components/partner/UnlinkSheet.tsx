import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Unlink from "lucide-react-native/icons/unlink";

import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { IconTile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { useUnlinkPartner } from "~/hooks/useUnlinkPartner";

export function UnlinkSheet({ firstName, onClose }: { firstName: string; onClose: () => void }) {
  const { mutate, isPending, error } = useUnlinkPartner();

  return (
    <ConfirmationSheet
      title={`Unlink from ${firstName}?`}
      subtitle="You can link again with a new code."
      confirmLabel="Unlink"
      cancelLabel="Stay linked"
      loading={isPending}
      error={error}
      onConfirm={() => mutate()}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          title="What stops"
          subtitle="New events and changes no longer reach each other’s calendars"
          leading={<IconTile icon={Unlink} tone="danger" />}
        />
        <ListRow
          title="What stays"
          subtitle="Every event already shared"
          leading={<IconTile icon={CalendarCheck} tone="brand" />}
        />
      </ListGroup>
    </ConfirmationSheet>
  );
}
