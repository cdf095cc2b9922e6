import { useInfiniteQuery, type InfiniteData } from "@tanstack/react-query";

import { listCaptures, type CapturePageResponse } from "~/api/generated";
import { listCapturesQueryKey } from "~/api/generated/@tanstack/react-query.gen";

/** A capture that arrives between two page requests shifts the offsets, which repeats an item. */
function mergePages({ pages }: InfiniteData<CapturePageResponse>) {
  const captures = pages.flatMap(({ items }) => items);
  return [...new Map(captures.map((capture) => [capture.id, capture])).values()];
}

export function useCaptureList() {
  return useInfiniteQuery({
    // The generated infinite query key has no tags, so `invalidateTags` would miss it.
    queryKey: [...listCapturesQueryKey(), "pages"],
    queryFn: async ({ pageParam, signal }) =>
      (await listCaptures({ query: { offset: pageParam }, signal })).data,
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: mergePages,
  });
}
