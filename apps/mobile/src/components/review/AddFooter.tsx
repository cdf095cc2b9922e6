import { useRouter } from "expo-router";

import { ActionButton } from "~/components/ui/ActionButton";
import { AppText } from "~/components/ui/AppText";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import type { useAddDrafts } from "~/hooks/useAddDrafts";
import type { DraftEdits } from "~/hooks/useDraftEdits";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useSkipDrafts } from "~/hooks/useReviewActions";
import { isAddable, isOpenDraft } from "~/utils/drafts";
import { formatCount } from "~/utils/text";

interface AddFooterProps {
  captureId: string;
  edits: DraftEdits;
  addition: ReturnType<typeof useAddDrafts>;
  /** True when the drafts have failed before. */
  isRetry?: boolean;
}

export function AddFooter({ captureId, edits, addition, isRetry = false }: AddFooterProps) {
  const router = useRouter();
  const isConnected = useIsOnline() && !edits.isRetrying;
  const skip = useSkipDrafts(captureId);

  const openDrafts = edits.drafts.filter(isOpenDraft);
  const selectedDrafts = openDrafts.filter(({ selected }) => selected);
  const addableDrafts = selectedDrafts.filter(isAddable);
  const hasNoCalendar = selectedDrafts.some(({ targetCalendarId }) => targetCalendarId === null);
  const skippableCount = (isRetry ? selectedDrafts : openDrafts).length;

  function getAddLabel(): string {
    if (addableDrafts.length > 0)
      return `${isRetry ? "Retry" : "Add"} ${formatCount(addableDrafts.length, "event")}`;
    return selectedDrafts.length > 0
      ? `Add ${formatCount(selectedDrafts.length, "event")}`
      : "Add events";
  }

  return (
    <>
      <ErrorBanner
        error={edits.error}
        title="Couldn’t save your change"
        onRetry={edits.retryFailedEdits}
      />
      <ErrorBanner error={addition.error ?? skip.error} />
      {!isConnected && (
        <AppText variant="detail" tone="secondary" className="text-center">
          You can add once you’re back online.
        </AppText>
      )}
      {hasNoCalendar ? (
        <ActionButton label="Connect a calendar" onPress={() => router.dismissTo("/calendars")} />
      ) : (
        <ActionButton
          label={getAddLabel()}
          loading={addition.isPending}
          disabled={!isConnected || addableDrafts.length === 0 || skip.isPending}
          onPress={() => addition.submitDrafts(addableDrafts)}
        />
      )}
      {(isRetry || selectedDrafts.length === 0) && (
        <ActionButton
          label={skippableCount === 1 ? "Skip it" : "Skip them"}
          variant="text"
          loading={skip.isPending}
          disabled={!isConnected || addition.isPending}
          onPress={() => skip.mutate()}
        />
      )}
    </>
  );
}
