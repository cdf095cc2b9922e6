import { listAccounts, listEvents, type EventListResponse } from "~/api/generated";
import { UpcomingScreen } from "~/components/upcoming/UpcomingScreen";
import { createAccount, createUser, createWorkAccount } from "./factories";
import { fakeApi } from "./fake-api";
import { renderWithProviders } from "./render-with-providers";
import { createEventList } from "./upcoming-factories";

// Importing this module starts each test on Monday 11 January 2027 at 9:41, with two accounts.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T09:41") });
  fakeApi.setResponse(listAccounts, [createAccount(), createWorkAccount()]);
});

afterEach(() => jest.useRealTimers());

/** Without `list`, the test sets the response of `listEvents` itself. */
export function renderUpcoming(list?: Partial<EventListResponse>): void {
  if (list) fakeApi.setResponse(listEvents, createEventList(list));
  renderWithProviders(<UpcomingScreen />, { user: createUser({ partnerFirstName: "Sam" }) });
}
