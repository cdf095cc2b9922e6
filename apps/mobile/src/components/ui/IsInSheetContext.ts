import { createContext } from "react";

/** True inside `ModalSheet`, where inputs must report focus so that the sheet avoids the keyboard. */
export const IsInSheetContext = createContext(false);
