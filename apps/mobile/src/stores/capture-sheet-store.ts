import { create } from "zustand";

export const useCaptureSheetStore = create(() => ({ isOpen: false }));

export function openCaptureSheet(): void {
  useCaptureSheetStore.setState({ isOpen: true });
}

export function closeCaptureSheet(): void {
  useCaptureSheetStore.setState({ isOpen: false });
}
