import { useScrollToTop } from "expo-router";
import { useCallback, useRef, useState } from "react";
import type { FlatList, FlatListProps, ViewToken } from "react-native";

import type { AgendaGroup } from "~/utils/agenda";
import type { Agenda } from "./useAgenda";
import { useReduceMotion } from "./useReduceMotion";

const SCROLL_DURATION_MS = 1000;
const RENDER_DELAY_MS = 100;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10 };

/** Keeps the day strip's selected date and the list's scroll position synchronized. */
export function useAgendaScroll({ range, groups }: Pick<Agenda, "range" | "groups">) {
  const listRef = useRef<FlatList<AgendaGroup>>(null);
  const scrollStartTimeRef = useRef(0);
  const [selectedDate, setSelectedDate] = useState(range.start);
  const [previousStart, setPreviousStart] = useState(range.start);
  const [isScrolled, setIsScrolled] = useState(false);
  const animated = !useReduceMotion();
  useScrollToTop(listRef);

  if (range.start !== previousStart) {
    setPreviousStart(range.start);
    setSelectedDate(range.start);
    setIsScrolled(false);
  }

  function scrollToGroup(index: number) {
    const list = listRef.current;
    scrollStartTimeRef.current = Date.now();
    // Offset 0 includes the banners above the first group.
    if (index <= 0) list?.scrollToOffset({ offset: 0, animated });
    else if (list?.props.data?.[index]) list.scrollToIndex({ index, animated });
  }

  function selectDate(date: string) {
    setSelectedDate(date);
    scrollToGroup(groups.filter((group) => group.start <= date).length - 1);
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
    // A group has no offset until it has rendered, which scrolling towards it causes.
    onScrollToIndexFailed: ({ index, averageItemLength }) => {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      setTimeout(() => scrollToGroup(index), RENDER_DELAY_MS);
    },
  };

  return { listRef, scrollProps, isScrolled, selectedDate, selectDate };
}
