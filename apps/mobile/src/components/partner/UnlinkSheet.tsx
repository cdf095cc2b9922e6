import Unlink from "lucide-react-native/icons/unlink";

import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { ConsequenceList } from "~/components/ui/ConsequenceList";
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
      <ConsequenceList
        icon={Unlink}
        removedTitle="What stops"
        removedText="New events and changes no longer reach each other’s calendars"
        retainedText="Every event already shared"
      />
    </ConfirmationSheet>
  );
}
