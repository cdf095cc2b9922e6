import Unplug from "lucide-react-native/icons/unplug";

import type { AccountResponse } from "~/api/generated";
import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { ConsequenceList } from "~/components/ui/ConsequenceList";
import { useAccountDescription } from "~/hooks/useAccountDescription";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useMe } from "~/hooks/useMe";
import { useRemoveAccount } from "~/hooks/useRemoveAccount";
import { getProviderName } from "~/utils/accounts";

export function RemoveAccountSheet({
  account,
  onClose,
}: {
  account: AccountResponse;
  onClose: () => void;
}) {
  const { data: me } = useMe();
  const isOnline = useIsOnline();
  const description = useAccountDescription(account);
  const removeAccount = useRemoveAccount(account.id);
  const hasCalendar = (calendarId: string | null | undefined) =>
    account.calendars.some(({ id }) => id === calendarId);
  const consequences = [
    "Its calendars leave Upcoming and aren’t checked for conflicts.",
    hasCalendar(me?.defaultCalendarId) && "New events need another calendar.",
    hasCalendar(me?.workCalendarId) && "Work blocks are turned off.",
  ];

  return (
    <ConfirmationSheet
      title={`Remove ${getProviderName(account)}?`}
      subtitle={description}
      confirmLabel="Remove"
      cancelLabel="Keep it"
      loading={removeAccount.isPending}
      disabled={!isOnline}
      error={removeAccount.error}
      onConfirm={() => removeAccount.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      <ConsequenceList
        icon={Unplug}
        removedTitle="What changes"
        removedText={consequences.filter(Boolean).join(" ")}
        retainedText="Every event already on those calendars"
      />
    </ConfirmationSheet>
  );
}
