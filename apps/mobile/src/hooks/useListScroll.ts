import { useRef } from "react";
import type { FlatList } from "react-native";

import { useReduceMotion } from "./useReduceMotion";

const RENDER_DELAY_MS = 100;

/** Scrolls a `FlatList` whose items vary in height. Calls `onScrollStart` before each attempt. */
export function useListScroll<Item>(onScrollStart?: () => void) {
  const listRef = useRef<FlatList<Item>>(null);
  const animated = !useReduceMotion();

  function scrollToTop() {
    onScrollStart?.();
    listRef.current?.scrollToOffset({ offset: 0, animated });
  }

  function scrollToIndex(index: number) {
    onScrollStart?.();
    const list = listRef.current;
    if (list?.props.data?.[index]) list.scrollToIndex({ index, animated });
  }

  /** An item has no offset until it has rendered, which scrolling towards it causes. */
  function onScrollToIndexFailed(failure: { index: number; averageItemLength: number }) {
    const offset = failure.index * failure.averageItemLength;
    listRef.current?.scrollToOffset({ offset, animated: false });
    setTimeout(() => scrollToIndex(failure.index), RENDER_DELAY_MS);
  }

  return { listRef, scrollToTop, scrollToIndex, onScrollToIndexFailed };
}
