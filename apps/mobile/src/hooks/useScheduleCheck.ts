import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { getFieldError } from "~/api/api-error";
import {
  checkSchedule,
  type ScheduleCheckRequest,
  type ScheduleCheckResponse,
} from "~/api/generated";

/** The draft or managed event that an editor changes. */
export type ScheduleSubject =
  { draftId: string } | { eventId: string; occurrenceDate?: string | null };

type ScheduleChanges = Pick<ScheduleCheckRequest, "span" | "recurrence" | "excludedDates">;

export interface ScheduleCheck {
  /** While `isChecking`, the result for the previous changes. Undefined when offline or failed. */
  result: ScheduleCheckResponse | undefined;
  isChecking: boolean;
  /** The reason why the server would refuse to save the changes. */
  validationMessage: string | undefined;
}

/** Previews unsaved `changes` on the server. */
export function useScheduleCheck(
  subject: ScheduleSubject,
  changes: ScheduleChanges,
  { enabled = true } = {},
): ScheduleCheck {
  const body = { ...subject, ...changes };
  const { data, error, isFetching, isPaused } = useQuery({
    queryKey: ["checkSchedule", body],
    queryFn: async ({ signal }) => (await checkSchedule({ body, signal })).data,
    enabled,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });

  return {
    result: enabled && !isPaused ? data : undefined,
    isChecking: isFetching,
    validationMessage: getFieldError(error, "recurrence") ?? getFieldError(error, "span"),
  };
}
