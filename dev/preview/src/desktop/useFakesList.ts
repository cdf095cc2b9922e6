import { useQuery } from "@tanstack/react-query";
import type { ZodType } from "zod";

import { FAKES_URL } from "../urls";

const POLL_INTERVAL_MS = 1500;

interface FakesList<Item> {
  items: Item[];
  /** Says why `items` is empty. */
  message?: string;
}

/** Polls a list on the fakes server. */
export function useFakesList<Item>(
  path: string,
  itemSchema: ZodType<Item>,
  emptyMessage?: string,
): FakesList<Item> {
  const { data: items = [], isError } = useQuery({
    queryKey: [path],
    queryFn: async () => {
      const response = await fetch(`${FAKES_URL}${path}`);
      return itemSchema.array().parse(await response.json());
    },
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });

  if (isError) return { items: [], message: `${FAKES_URL} is unreachable.` };
  return { items, message: items.length === 0 ? emptyMessage : undefined };
}
