import type { InviteResponse, PartnerLinkResponse } from "~/api/generated";

export const INVITE: InviteResponse = {
  inviteCode: "K7MQ4XRD",
  inviteUrl: "https://daycatch.example/invite/K7MQ4XRD",
  expiresAt: "2027-01-18T15:00:00Z",
};

export const INVITE_EXPIRED_ERROR = {
  status: 410,
  code: "invite_expired",
  message: "Invite expired. Ask your partner for a new code.",
};

export function createPartnerLink(
  overrides: Partial<PartnerLinkResponse> = {},
): PartnerLinkResponse {
  return {
    id: "link-1",
    status: "active",
    partnerName: "Sam Whitlock",
    linkedAt: "2027-01-03T15:00:00Z",
    autoShare: true,
    targetCalendarId: "calendar-family",
    recentEvents: [],
    ...overrides,
  };
}
