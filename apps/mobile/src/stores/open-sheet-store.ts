import { create } from "zustand";

export const useOpenSheetStore = create(() => ({ sheetCount: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  const addToCount = (change: number) =>
    useOpenSheetStore.setState(({ sheetCount }) => ({ sheetCount: sheetCount + change }));
  addToCount(1);
  return () => addToCount(-1);
}
