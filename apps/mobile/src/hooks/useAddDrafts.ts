import { useIsMutating, useQueryClient, type Mutation } from "@tanstack/react-query";

import { hasErrorCode } from "~/api/api-error";
import { addDrafts, type DraftResponse } from "~/api/generated";
import { useCaptureAction } from "./useCaptureAction";
import { getPendingEditFilters } from "./useDraftEdits";

interface AddRequest {
  /** As the user saw them. A conflict that they do not list stops the add. */
  drafts: readonly DraftResponse[];
  /** The edits that were unsaved at the tap. They have settled when the request's turn comes. */
  precedingEdits: Mutation[];
}

class UnsavedEditError extends Error {}

function listConflictIds(drafts: readonly DraftResponse[]): string[] {
  return drafts.flatMap(({ conflictIds }) => conflictIds);
}

export function useAddDrafts(captureId: string) {
  const queryClient = useQueryClient();
  const mutationKey = ["addDrafts", captureId];
  const isPending = useIsMutating({ mutationKey }) > 0;

  const { mutate, error, variables, reset } = useCaptureAction(captureId, {
    mutationKey,
    mutationFn: async ({ drafts, precedingEdits }: AddRequest) => {
      if (precedingEdits.some(({ state }) => state.status === "error")) {
        throw new UnsavedEditError(`An edit of captureId=${captureId} failed before the add`);
      }
      const body = {
        draftIds: drafts.map(({ id }) => id),
        seenConflictIds: listConflictIds(drafts),
      };
      return addDrafts({ path: { capture_id: captureId }, body });
    },
  });

  function submitDrafts(drafts: readonly DraftResponse[]) {
    // The second tap of a double tap can arrive before `isPending` has rendered.
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    const precedingEdits = queryClient.getMutationCache().findAll(getPendingEditFilters(captureId));
    mutate({ drafts, precedingEdits });
  }

  /** True when a conflict of `draft` that the user had not seen stopped the last add. */
  function hasUnseenConflict(draft: DraftResponse): boolean {
    if (!variables || !hasErrorCode(error, "unseen_conflict") || !draft.selected) return false;
    const seenConflictIds = listConflictIds(variables.drafts);
    return draft.conflictIds.some((conflictId) => !seenConflictIds.includes(conflictId));
  }

  // A failed edit reports its own error.
  return {
    submitDrafts,
    hasUnseenConflict,
    isPending,
    error: error instanceof UnsavedEditError ? null : error,
    clearError: reset,
  };
}
