import { useScrollToTop } from "expo-router";
import { useCallback, useRef, useState } from "react";
import type { FlatListProps, ViewToken } from "react-native";

import type { AgendaGroup } from "~/utils/agenda";
import type { Agenda } from "./useAgenda";
import { useListScroll } from "./useListScroll";

const SCROLL_DURATION_MS = 1000;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10 };

/** Keeps the day strip's selected date and the list's scroll position synchronized. */
export function useAgendaScroll({ range, groups }: Pick<Agenda, "range" | "groups">) {
  const scrollStartTimeRef = useRef(0);
  const [selectedDate, setSelectedDate] = useState(range.start);
  const [previousStart, setPreviousStart] = useState(range.start);
  const [isScrolled, setIsScrolled] = useState(false);
  const { listRef, scrollToTop, scrollToIndex, onScrollToIndexFailed } = useListScroll<AgendaGroup>(
    () => {
      scrollStartTimeRef.current = Date.now();
    },
  );
  useScrollToTop(listRef);

  if (range.start !== previousStart) {
    setPreviousStart(range.start);
    setSelectedDate(range.start);
    setIsScrolled(false);
  }

  function selectDate(date: string) {
    setSelectedDate(date);
    const index = groups.filter((group) => group.start <= date).length - 1;
    // The top includes the banners above the first group.
    if (index <= 0) scrollToTop();
    else scrollToIndex(index);
  }

  // FlatList does not allow this callback to change.
  const selectTopGroup = useCallback((info: { viewableItems: ViewToken<AgendaGroup>[] }) => {
    const topGroup = info.viewableItems[0]?.item;
    // The last days cannot reach the top, so a scroll from `selectDate` keeps its selection.
    const isUserScroll = Date.now() - scrollStartTimeRef.current > SCROLL_DURATION_MS;
    if (topGroup && isUserScroll) setSelectedDate(topGroup.start);
  }, []);

  const scrollProps: Partial<FlatListProps<AgendaGroup>> = {
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: selectTopGroup,
    onScrollToIndexFailed,
  };

  return { listRef, scrollProps, isScrolled, selectedDate, selectDate };
}
