import type {
  ConflictResponse,
  DraftChanges,
  DraftResponse,
  DuplicateResponse,
} from "~/api/generated";
import type { EventTimes } from "./event-times";

export interface DraftEditChanges extends Partial<
  Pick<DraftResponse, keyof DraftChanges & keyof DraftResponse>
> {
  span?: EventTimes;
  answer?: DraftChanges["answer"];
}

export interface DraftEdit {
  draftId: string;
  changes: DraftEditChanges;
}

/** True until the draft is sent to a calendar. */
export function isOpenDraft({ state }: DraftResponse): boolean {
  return state !== "adding" && state !== "added";
}

export function isAddable(draft: DraftResponse): boolean {
  return (
    isOpenDraft(draft) && draft.selected && draft.targetCalendarId !== null && !draft.needsReconnect
  );
}

export function listConflicts(draft: DraftResponse): ConflictResponse[] {
  return draft.check?.conflicts ?? [];
}

export function hasUnacceptedConflict(draft: DraftResponse): boolean {
  return listConflicts(draft).some(({ id }) => !draft.acceptedConflictIds.includes(id));
}

export function needsConfirmation(draft: DraftResponse): boolean {
  return draft.question !== null || draft.isUncertain;
}

export function describeDuplicate({ calendar, partnerName }: DuplicateResponse): string {
  if (partnerName !== null) return `${partnerName} already added this`;
  return `Already on ${calendar?.name ?? "your calendar"}`;
}

/** Predicts the server's response to `edits`. Drafts without an edit keep their identity. */
export function applyDraftEdits(
  drafts: readonly DraftResponse[],
  edits: readonly DraftEdit[],
): DraftResponse[] {
  return drafts.map((draft) =>
    edits
      .filter(({ draftId }) => draftId === draft.id)
      .reduce((editedDraft, { changes }) => applyChanges(editedDraft, changes), draft),
  );
}

/** True when `newEdit` sets every field that `edit` sets. */
export function isReplacedBy(edit: DraftEdit, newEdit: DraftEdit): boolean {
  return (
    edit.draftId === newEdit.draftId &&
    Object.keys(edit.changes).every((name) => name in newEdit.changes)
  );
}

function applyChanges(
  draft: DraftResponse,
  { span, answer, ...fields }: DraftEditChanges,
): DraftResponse {
  const newSpan = answer === "alternative" ? draft.question?.alternative : span;
  const isRescheduled = [newSpan, fields.recurrence, fields.excludedDates].some(
    (value) => value !== undefined,
  );
  return {
    ...draft,
    ...fields,
    ...newSpan,
    ...(isRescheduled && { check: null, conflictIds: [], duplicate: null }),
    ...((isRescheduled || answer) && { question: null, isUncertain: false }),
    ...(fields.targetCalendarId && { needsReconnect: false }),
  };
}
