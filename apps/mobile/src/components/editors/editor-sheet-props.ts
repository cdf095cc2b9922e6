import type { ReactNode } from "react";

/** An editor opens when it is mounted. Its parent unmounts it after `onSave` or `onClose`. */
export interface EditorSheetProps<Value> {
  /** Called only with a changed value. Confirming an unchanged one calls `onClose`. */
  onSave: (value: Value) => void;
  onClose: () => void;
  isSaving?: boolean;
  /** The error of the last save. */
  error?: unknown;
  /** Shown above the editor's own controls. */
  children?: ReactNode;
}
