import {
  answerProposal,
  correctCaptureText,
  createDraft,
  skipDrafts,
  undoAdd,
  type ManualDraftRequest,
} from "~/api/generated";
import { useCaptureAction } from "./useCaptureAction";

export function useCreateDraft(captureId: string) {
  return useCaptureAction(captureId, {
    mutationFn: (body: ManualDraftRequest) =>
      createDraft({ path: { capture_id: captureId }, body }),
  });
}

export function useCorrectText(captureId: string) {
  return useCaptureAction(captureId, {
    mutationFn: (text: string) =>
      correctCaptureText({ path: { capture_id: captureId }, body: { text } }),
  });
}

export function useSkipDrafts(captureId: string) {
  return useCaptureAction(captureId, {
    mutationFn: () => skipDrafts({ path: { capture_id: captureId } }),
  });
}

export function useUndoAdd(captureId: string) {
  return useCaptureAction(captureId, {
    mutationFn: (batchId: string) =>
      undoAdd({ path: { capture_id: captureId }, body: { batchId } }),
  });
}

export function useAnswerProposal(captureId: string, proposalId: string) {
  return useCaptureAction(captureId, {
    mutationFn: (accept: boolean) =>
      answerProposal({ path: { proposal_id: proposalId }, body: { accept } }),
  });
}
