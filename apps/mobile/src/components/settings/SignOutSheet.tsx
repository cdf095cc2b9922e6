import CloudOff from "lucide-react-native/icons/cloud-off";

import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { WarningNotice } from "~/components/ui/WarningNotice";
import { useSignOut } from "~/hooks/useSignOut";
import { useQueuedCaptures } from "~/sync/useQueuedCaptures";
import { formatCount } from "~/utils/text";

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { mutate, isPending } = useSignOut();
  const unsentCount = useQueuedCaptures().length;
  const hasUnsentCaptures = unsentCount > 0;

  return (
    <ConfirmationSheet
      title="Sign out?"
      subtitle="Your events and settings stay."
      confirmLabel={hasUnsentCaptures ? "Sign out anyway" : "Sign out of this phone"}
      confirmVariant={hasUnsentCaptures ? "danger" : "primary"}
      cancelLabel="Stay signed in"
      loading={isPending}
      onConfirm={() => mutate()}
      onClose={onClose}
    >
      {hasUnsentCaptures && (
        <WarningNotice
          icon={CloudOff}
          title={`${formatCount(unsentCount, "capture hasn’t", "captures haven’t")} been sent`}
          message="Unsent captures wait on this phone. Their events aren’t added until you sign in here again with this account."
        />
      )}
    </ConfirmationSheet>
  );
}
