import type { CaptureResponse } from "~/api/generated";
import type { useCapture } from "~/hooks/useCapture";
import type { DraftEdits } from "~/hooks/useDraftEdits";

export type ReviewSheetName =
  "menu" | "original" | "sourceText" | "correctText" | "newEvent" | "saveRoutine" | "delete";

/** The props of the view for one capture status. */
export interface ReviewViewProps {
  capture: CaptureResponse;
  query: ReturnType<typeof useCapture>;
  edits: DraftEdits;
  /** True if the capture has been `added` ever since the screen opened. */
  isRevisit: boolean;
  onOpenSheet: (name: ReviewSheetName) => void;
}

export interface ReviewSheetProps extends Pick<ReviewViewProps, "capture" | "onOpenSheet"> {
  onClose: () => void;
}
