import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Trash2 from "lucide-react-native/icons/trash-2";

import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { IconTile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { useDeleteMe } from "~/hooks/useDeleteMe";
import { useMe } from "~/hooks/useMe";
import { formatList } from "~/utils/text";

const DELETED_ITEMS = [
  "Captures",
  "photos",
  "recordings",
  "drafts",
  "routines",
  "calendar connections",
];

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { mutate, isPending, error } = useDeleteMe();
  const partnerName = useMe().data?.partnerFirstName;
  const deletedItems = partnerName
    ? [...DELETED_ITEMS, `your link with ${partnerName}`]
    : DELETED_ITEMS;

  return (
    <ConfirmationSheet
      title="Delete your account?"
      subtitle="This can’t be undone."
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      loading={isPending}
      error={error}
      onConfirm={() => mutate()}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          title="What goes"
          subtitle={formatList(deletedItems)}
          leading={<IconTile icon={Trash2} tone="danger" />}
        />
        <ListRow
          title="What stays"
          subtitle="Every event already on your calendars"
          leading={<IconTile icon={CalendarCheck} tone="brand" />}
        />
      </ListGroup>
    </ConfirmationSheet>
  );
}
