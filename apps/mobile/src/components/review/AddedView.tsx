import { useRouter } from "expo-router";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Undo2 from "lucide-react-native/icons/undo-2";

import { ActionButton } from "~/components/ui/ActionButton";
import { ButtonRow } from "~/components/ui/ButtonRow";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { useGoBack } from "~/hooks/useGoBack";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useUndoAdd } from "~/hooks/useReviewActions";
import { AddedEventGroups } from "./AddedEventGroups";
import { AddedSummary, AddingSummary } from "./AddedSummary";
import { AnsweredProposals } from "./AnsweredProposals";
import type { ReviewViewProps } from "./review-view-props";
import { ReviewFrame } from "./ReviewFrame";
import { DroppedEventsBanner } from "./ReviewNotices";
import { SkippedDrafts } from "./SkippedDrafts";

/** Follows an add until its calendars confirm it, then shows what went where. */
export function AddedView({ capture, query, edits, isRevisit, onOpenSheet }: ReviewViewProps) {
  const router = useRouter();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const undo = useUndoAdd(capture.id);
  const { undoBatchId } = capture;

  const footer = (
    <>
      <ErrorBanner error={edits.error} onRetry={edits.retryFailedEdits} />
      <ErrorBanner error={undo.error} title="Couldn’t undo that" />
      <ButtonRow>
        {undoBatchId !== null && (
          <ActionButton
            label="Undo"
            icon={Undo2}
            variant="secondary"
            loading={undo.isPending}
            disabled={!isOnline}
            onPress={() => undo.mutate(undoBatchId)}
          />
        )}
        <ActionButton label="Done" onPress={isRevisit ? goBack : () => router.dismissTo("/")} />
      </ButtonRow>
    </>
  );

  return (
    <ReviewFrame hasHeader={isRevisit} onOpenMenu={() => onOpenSheet("menu")} footer={footer}>
      <QueryStatusBanner query={query} subject="this capture" />
      {capture.status === "adding" ? (
        <AddingSummary capture={capture} />
      ) : (
        <AddedSummary capture={capture} />
      )}
      <DroppedEventsBanner capture={capture} />
      <AddedEventGroups drafts={capture.drafts} />
      <AnsweredProposals proposals={capture.proposals} />
      <SkippedDrafts edits={edits} />
      {undoBatchId !== null && (
        <ActionButton
          label="Save as a routine"
          icon={BookmarkPlus}
          variant="brandText"
          onPress={() => onOpenSheet("saveRoutine")}
          className="-my-2"
        />
      )}
    </ReviewFrame>
  );
}
