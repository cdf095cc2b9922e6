import { getErrorMessage, getFieldError } from "~/api/api-error";
import type { InviteResponse } from "~/api/generated";

const CODE_GROUP_LENGTH = 4;

/** `K7MQ4XRD` is `["K7MQ", "4XRD"]`. */
export function splitInviteCode(inviteCode: string): [string, string] {
  return [inviteCode.slice(0, CODE_GROUP_LENGTH), inviteCode.slice(CODE_GROUP_LENGTH)];
}

/** The URL comes last, so that no messenger includes the following text in the link. */
export function buildInviteMessage({ inviteCode, inviteUrl }: InviteResponse): string {
  return [
    "Link up with me on Daycatch, so new events land on both our calendars.",
    `My code is ${splitInviteCode(inviteCode).join(" ")}, or open ${inviteUrl}`,
  ].join(" ");
}

/** The server words an invite error as one sentence for the problem, then the next step. */
export function describeInviteError(error: unknown): { problem: string; nextStep: string } {
  const fieldError = getFieldError(error, "inviteCode");
  if (fieldError) return { problem: "Check that code", nextStep: fieldError };

  const [problem = "", ...otherSentences] = getErrorMessage(error).split(/\.(?: |$)/);
  return { problem, nextStep: otherSentences.join(". ").trim() };
}
