import { useMutationState, useQueryClient, type MutationFilters } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";

import { hasErrorCode, isTransientError } from "~/api/api-error";
import { updateDraft, type CaptureResponse } from "~/api/generated";
import {
  applyDraftEdits,
  isReplacedBy,
  type DraftEdit,
  type DraftEditChanges,
} from "~/utils/drafts";
import { useCaptureAction } from "./useCaptureAction";

const RETRY_LIMIT = 2;
const RETRY_DELAY_MS = 2000;

interface EditFailure {
  edit: DraftEdit;
  error: Error;
}

export type DraftEdits = ReturnType<typeof useDraftEdits>;

export function getPendingEditFilters(captureId: string) {
  return { mutationKey: ["updateDraft", captureId], status: "pending" } satisfies MutationFilters;
}

/** Mutations end with the app, so pending edits are mirrored in the persisted query cache. */
function getStoredEditsKey(captureId: string) {
  return ["pendingDraftEdits", captureId];
}

/** Shows each edit at once and sends them in order. Offline, they wait for a connection. */
export function useDraftEdits(capture: CaptureResponse) {
  const queryClient = useQueryClient();
  const filters = getPendingEditFilters(capture.id);
  const [failures, setFailures] = useState<EditFailure[]>([]);

  function updateStoredEdits(getNewEdits: (edits: DraftEdit[]) => DraftEdit[]) {
    queryClient.setQueryData<DraftEdit[]>(getStoredEditsKey(capture.id), (edits = []) =>
      getNewEdits(edits),
    );
  }
  const removeOldestStoredEdit = () => updateStoredEdits((edits) => edits.slice(1));

  const { mutate } = useCaptureAction(capture.id, {
    mutationKey: filters.mutationKey,
    mutationFn: ({ draftId, changes }: DraftEdit) =>
      updateDraft({ path: { draft_id: draftId }, body: changes }),
    networkMode: "online",
    retry: (failureCount, error) =>
      hasErrorCode(error, "network_error") ||
      (isTransientError(error) && failureCount < RETRY_LIMIT),
    retryDelay: RETRY_DELAY_MS,
    onMutate: (newEdit) => {
      updateStoredEdits((edits) => [...edits, newEdit]);
      setFailures((current) => current.filter(({ edit }) => !isReplacedBy(edit, newEdit)));
    },
    onSuccess: removeOldestStoredEdit,
    onError: (error, edit) => {
      removeOldestStoredEdit();
      setFailures((current) => [...current, { edit, error }]);
    },
  });

  useEffect(
    function resendEditsAfterRestart() {
      if (queryClient.isMutating(getPendingEditFilters(capture.id)) > 0) return;
      const queryKey = getStoredEditsKey(capture.id);
      const storedEdits = queryClient.getQueryData<DraftEdit[]>(queryKey) ?? [];
      queryClient.removeQueries({ queryKey });
      storedEdits.forEach((edit) => mutate(edit));
    },
    [capture.id, mutate, queryClient],
  );

  const pendingStates = useMutationState({ filters });
  const pendingEdits = pendingStates.map(({ variables }) => variables as DraftEdit);
  const editDraft = useCallback(
    (draftId: string, changes: DraftEditChanges) => mutate({ draftId, changes }),
    [mutate],
  );

  return {
    drafts: applyDraftEdits(capture.drafts, pendingEdits),
    editDraft,
    /** True while an edit is being sent again after a failed attempt. */
    isRetrying: pendingStates.some(({ failureCount }) => failureCount > 0),
    /** The error of an edit that was not saved and is no longer shown. */
    error: failures[0]?.error,
    retryFailedEdits: () => failures.forEach(({ edit }) => mutate(edit)),
  };
}
