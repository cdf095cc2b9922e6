import type { ReactNode } from "react";
import { create } from "zustand";

const useDialogStore = create<{ dialog: ReactNode }>(() => ({ dialog: null }));

/** Shows a stand-in for a system screen above the app, and resolves to what it closes with. */
export function openSystemDialog<Result>(
  renderDialog: (close: (result: Result | null) => void) => ReactNode,
): Promise<Result | null> {
  return new Promise((resolve) => {
    const dialog = renderDialog((result) => {
      useDialogStore.setState({ dialog: null });
      resolve(result);
    });
    useDialogStore.setState({ dialog });
  });
}

export function SystemDialogHost() {
  return useDialogStore((state) => state.dialog);
}
