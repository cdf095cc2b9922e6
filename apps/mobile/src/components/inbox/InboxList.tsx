import { useScrollToTop } from "expo-router";
import Inbox from "lucide-react-native/icons/inbox";
import { useCallback, useRef, useState } from "react";
import { SectionList, View } from "react-native";

import { invalidateTags } from "~/api/query-client";
import { ActionButton } from "~/components/ui/ActionButton";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { SectionHeading } from "~/components/ui/SectionHeading";
import { SkeletonGroup } from "~/components/ui/SkeletonRow";
import { Spinner } from "~/components/ui/Spinner";
import { StateMessage } from "~/components/ui/StateMessage";
import type { useCaptureList } from "~/hooks/useCaptureList";
import { useRefreshControl } from "~/hooks/useRefreshControl";
import { openCaptureSheet } from "~/stores/capture-sheet-store";
import { sizes } from "~/theme/tokens";
import type { InboxItem, InboxSection } from "~/utils/inbox-sections";
import { InboxCell, type InboxItemHandlers } from "./InboxCell";
import { NotificationsOffBanner } from "./NotificationsOffBanner";

type CaptureListQuery = ReturnType<typeof useCaptureList>;

interface InboxListProps extends InboxItemHandlers {
  sections: InboxSection[];
  query: CaptureListQuery;
}

function EmptyInbox({ query }: { query: CaptureListQuery }) {
  if (query.isLoading) return <SkeletonGroup rowCount={5} />;
  if (!query.data) {
    return (
      <StateMessage
        icon={Inbox}
        tone="warning"
        title="Can’t show your Inbox yet"
        message="Your captures are safe. They’ll be here as soon as we can load them."
      />
    );
  }
  return (
    <StateMessage
      icon={Inbox}
      title="No captures yet"
      message="Photos, voice notes and anything you share with Daycatch show up here."
    >
      <ActionButton
        label="Capture your first event"
        variant="secondary"
        onPress={openCaptureSheet}
      />
    </StateMessage>
  );
}

export function InboxList({ sections, query, ...handlers }: InboxListProps) {
  const listRef = useRef<SectionList<InboxItem, InboxSection>>(null);
  const [swipedItemId, setSwipedItemId] = useState<string | null>(null);
  const refreshControl = useRefreshControl(() => invalidateTags("captures"));
  useScrollToTop(listRef);

  // The previous row reports that it has closed after the next one has started to open.
  const changeSwipe = useCallback((itemId: string, isSwiped: boolean) => {
    if (isSwiped) setSwipedItemId(itemId);
    else setSwipedItemId((currentId) => (currentId === itemId ? null : currentId));
  }, []);

  async function loadNextPage() {
    // `fetchNextPage` would cancel a refetch in progress, and leave the loaded pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      extraData={swipedItemId}
      keyExtractor={({ id }) => id}
      renderSectionHeader={({ section }) => <SectionHeading title={section.title} />}
      renderItem={({ item, index, section }) => (
        <InboxCell
          item={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isSwiped={item.id === swipedItemId}
          onSwipeChange={changeSwipe}
          {...handlers}
        />
      )}
      ListHeaderComponent={
        <>
          <QueryStatusBanner
            query={query}
            subject="your captures"
            offlineDetail="Captures are saved on this phone"
            className="mb-5"
          />
          {query.data?.some(({ source }) => source.startsWith("share_")) && (
            <NotificationsOffBanner />
          )}
        </>
      }
      ListEmptyComponent={<EmptyInbox query={query} />}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <View className="items-center pb-4">
            <Spinner label="Loading more captures" />
          </View>
        ) : null
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      onEndReached={query.hasNextPage ? () => void loadNextPage() : undefined}
      onEndReachedThreshold={0.5}
      onScrollBeginDrag={() => setSwipedItemId(null)}
      refreshControl={refreshControl}
      indicatorStyle="white"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: sizes.gutter, paddingVertical: 8 }}
    />
  );
}
