import type { ProposalResponse, WriteStatus } from "~/api/generated";

/** For an applied proposal. A confirmed deletion has no write. */
export function getChangeStatus({ writes }: ProposalResponse): WriteStatus {
  return writes?.primary?.status ?? "confirmed";
}

/** Returns the status of each applied proposal. */
export function listChangeStatuses(proposals: readonly ProposalResponse[]): WriteStatus[] {
  return proposals.filter(({ state }) => state === "applied").map(getChangeStatus);
}
