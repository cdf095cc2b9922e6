import Trash2 from "lucide-react-native/icons/trash-2";

import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { ConsequenceList } from "~/components/ui/ConsequenceList";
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
      <ConsequenceList
        icon={Trash2}
        removedTitle="What goes"
        removedText={formatList(deletedItems)}
        retainedText="Every event already on your calendars"
      />
    </ConfirmationSheet>
  );
}
