import type { UserResponse } from "~/api/generated";
import { countCharacters } from "./text";

export const MAX_GENERIC_TITLE_LENGTH = 40;

export type WorkBlockValues = Pick<
  UserResponse,
  | "workCalendarId"
  | "workPrivacy"
  | "genericTitle"
  | "workHoursOnly"
  | "workDays"
  | "workStartTime"
  | "workEndTime"
>;

/** Returns the message for the user, or undefined when `title` is valid. */
export function validateGenericTitle(title: string): string | undefined {
  const characterCount = countCharacters(title.trim());
  if (characterCount === 0) return "Enter a title, such as Busy.";
  if (characterCount > MAX_GENERIC_TITLE_LENGTH)
    return `Keep it to ${MAX_GENERIC_TITLE_LENGTH} characters.`;
  return undefined;
}
