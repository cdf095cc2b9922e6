import type { ComponentType } from "react";

import { DeleteCaptureSheet } from "~/components/capture/DeleteCaptureSheet";
import { useGoBack } from "~/hooks/useGoBack";
import { CorrectTextSheet } from "./CorrectTextSheet";
import { NewEventSheet } from "./NewEventSheet";
import { OriginalViewer } from "./OriginalViewer";
import type { ReviewSheetName, ReviewSheetProps } from "./review-view-props";
import { ReviewMenuSheet } from "./ReviewMenuSheet";
import { SaveRoutineSheet } from "./SaveRoutineSheet";
import { SourceTextSheet } from "./SourceTextSheet";

const SHEETS: Record<ReviewSheetName, ComponentType<ReviewSheetProps>> = {
  menu: ReviewMenuSheet,
  original: OriginalViewer,
  sourceText: SourceTextSheet,
  correctText: CorrectTextSheet,
  newEvent: NewEventSheet,
  saveRoutine: SaveRoutineSheet,
  delete: DeleteSheet,
};

export function ReviewSheet({ name, ...sheetProps }: ReviewSheetProps & { name: ReviewSheetName }) {
  const Sheet = SHEETS[name];
  return <Sheet {...sheetProps} />;
}

function DeleteSheet({ capture, onClose }: ReviewSheetProps) {
  const goBack = useGoBack();
  return <DeleteCaptureSheet captureId={capture.id} onClose={onClose} onDeleted={goBack} />;
}
