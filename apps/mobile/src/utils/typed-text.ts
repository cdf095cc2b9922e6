export const MAX_TYPED_TEXT_LENGTH = 20_000;

/** Starts `pastedText` on its own line, so that it cannot merge with a typed date or time. */
export function appendPastedText(text: string, pastedText: string): string {
  return text === "" || text.endsWith("\n") ? text + pastedText : `${text}\n${pastedText}`;
}
