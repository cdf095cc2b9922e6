import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { FlatList, View } from "react-native";

import type { DraftResponse } from "~/api/generated";
import { EnterView } from "~/components/ui/EnterView";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { useAddDrafts } from "~/hooks/useAddDrafts";
import { useHapticWhen } from "~/hooks/useHapticWhen";
import { useListScroll } from "~/hooks/useListScroll";
import { useRefreshControl } from "~/hooks/useRefreshControl";
import { sizes } from "~/theme/tokens";
import { hasUnacceptedConflict, isOpenDraft, type DraftEditChanges } from "~/utils/drafts";
import { AddedEventGroups } from "./AddedEventGroups";
import { AddFooter } from "./AddFooter";
import { AnsweredProposals } from "./AnsweredProposals";
import { BulkEditChips } from "./BulkEditChips";
import { DraftCard } from "./DraftCard";
import { DraftEditor, type DraftEditorTarget } from "./DraftEditor";
import { ProposalCard } from "./ProposalCard";
import type { ReviewViewProps } from "./review-view-props";
import { ReviewFrame } from "./ReviewFrame";
import { DroppedEventsBanner, NoCalendarNotice, UnverifiedCalendarsBanner } from "./ReviewNotices";
import { SourceSummary } from "./SourceSummary";

const INITIAL_CARD_COUNT = 4;
const CONTENT_STYLE = { gap: 12, padding: sizes.gutter, paddingTop: 4 };

export function DraftListView({ capture, query, edits, onOpenSheet }: ReviewViewProps) {
  const addition = useAddDrafts(capture.id);
  const refreshControl = useRefreshControl(query.refetch);
  const [editorTarget, setEditorTarget] = useState<DraftEditorTarget>();

  const openDrafts = edits.drafts.filter(isOpenDraft);
  const selectedDrafts = openDrafts.filter(({ selected }) => selected);
  const editedDraft = openDrafts.find(({ id }) => id === editorTarget?.draftId);
  const pendingProposals = capture.proposals.filter(({ state }) => state === "pending");
  useHapticWhen(selectedDrafts.some(hasUnacceptedConflict), "warning");

  const { listRef, scrollToIndex, onScrollToIndexFailed } = useListScroll<DraftResponse>();
  const scrollToDraft = useEffectEvent(scrollToIndex);
  const unseenConflictIndex = openDrafts.findIndex(addition.hasUnseenConflict);
  useEffect(() => {
    if (unseenConflictIndex !== -1) scrollToDraft(unseenConflictIndex);
  }, [unseenConflictIndex]);

  const { editDraft } = edits;
  const { clearError } = addition;
  const changeDraft = useCallback(
    (draftId: string, changes: DraftEditChanges) => {
      clearError();
      editDraft(draftId, changes);
    },
    [clearError, editDraft],
  );

  return (
    <ReviewFrame
      scrollable={false}
      isFooterRaised
      onOpenMenu={() => onOpenSheet("menu")}
      footer={
        openDrafts.length > 0 && (
          <AddFooter captureId={capture.id} edits={edits} addition={addition} />
        )
      }
    >
      <FlatList
        ref={listRef}
        data={openDrafts}
        keyExtractor={({ id }) => id}
        initialNumToRender={INITIAL_CARD_COUNT}
        maxToRenderPerBatch={INITIAL_CARD_COUNT}
        indicatorStyle="white"
        refreshControl={refreshControl}
        onScrollToIndexFailed={onScrollToIndexFailed}
        // The server refuses an edit that follows the add.
        contentContainerStyle={[CONTENT_STYLE, addition.isPending && { pointerEvents: "none" }]}
        ListHeaderComponent={
          <View className="gap-3">
            <QueryStatusBanner
              query={query}
              subject="the latest drafts"
              offlineDetail="Your edits are kept"
            />
            <SourceSummary capture={capture} openDrafts={openDrafts} onOpenSheet={onOpenSheet} />
            <DroppedEventsBanner capture={capture} />
            <NoCalendarNotice drafts={selectedDrafts} />
            <UnverifiedCalendarsBanner drafts={selectedDrafts} />
            {pendingProposals.map((proposal) => (
              <ProposalCard key={proposal.id} captureId={capture.id} proposal={proposal} />
            ))}
            <BulkEditChips drafts={openDrafts} onChange={changeDraft} />
          </View>
        }
        renderItem={({ item, index }) => (
          <EnterView index={index < INITIAL_CARD_COUNT ? index : 0}>
            <DraftCard draft={item} onChange={changeDraft} onOpenEditor={setEditorTarget} />
          </EnterView>
        )}
        ListFooterComponent={
          <View className="gap-4">
            <AddedEventGroups drafts={capture.drafts} />
            <AnsweredProposals proposals={capture.proposals} />
          </View>
        }
      />
      {editorTarget && editedDraft && (
        <DraftEditor
          name={editorTarget.name}
          draft={editedDraft}
          onChange={(changes) => changeDraft(editedDraft.id, changes)}
          onClose={() => setEditorTarget(undefined)}
        />
      )}
    </ReviewFrame>
  );
}
