import { createHash, randomBytes } from "node:crypto";

import { api, createApiClient, type Client } from "./api";
import { TIME_ZONE } from "./dates";
import type { FakeAccount, FakeEvent, NewFakeAccount, NewFakeEvent } from "./fake-types";
import { fakes } from "./fakes";

interface ParentOptions {
  name?: string;
  /** The accounts to connect. Defaults to one empty `buildGoogleAccount()`. */
  accounts?: NewFakeAccount[];
  /** The name of the calendar that receives work blocks. */
  workCalendar?: string;
  /** Applied last, so that `onboardingDone: false` leaves the parent in onboarding. */
  settings?: api.UserChanges;
}

/** A signed-in user whose accounts no other test shares. */
export class Parent {
  readonly client: Client;
  private readonly accounts: FakeAccount[] = [];
  private readonly calendars: api.CalendarResponse[] = [];

  constructor(
    readonly session: { token: string; userId: string },
    readonly signInAccount: FakeAccount,
  ) {
    this.client = createApiClient(session.token);
  }

  async connectAccount(account: FakeAccount): Promise<void> {
    const body = await authorizeAccount(this.client, account, "connect");
    const { data } = await api.connectAccount({ client: this.client, body });
    this.accounts.push(account);
    this.calendars.push(...data.calendars);
  }

  getAccount(provider: FakeAccount["provider"]): FakeAccount {
    const account = this.accounts.find((candidate) => candidate.provider === provider);
    if (!account) throw new Error(`The parent has no account with provider=${provider}`);
    return account;
  }

  /** Returns the calendar as it was when its account was connected. */
  getCalendar(name: string): api.CalendarResponse {
    const calendar = this.calendars.find((candidate) => candidate.name === name);
    if (!calendar) throw new Error(`The parent has no calendar with name=${name}`);
    return calendar;
  }

  listProviderEvents(calendarName: string): Promise<FakeEvent[]> {
    return fakes.listEvents(this.getCalendar(calendarName).providerCalendarId);
  }
}

/** A personal Google account with one calendar, "Family". */
export function buildGoogleAccount(events: NewFakeEvent[] = []): NewFakeAccount {
  return { provider: "google", calendars: [{ name: "Family", color: "#b79cff", events }] };
}

/** A Microsoft work account with one calendar, "Work". */
export function buildWorkAccount(events: NewFakeEvent[] = []): NewFakeAccount {
  const calendars = [{ name: "Work", color: "#6cb2ff", events }];
  return { provider: "microsoft", kind: "work", calendars };
}

export async function createParent(options: ParentOptions = {}): Promise<Parent> {
  const { name = "Dana Whitlock", accounts = [buildGoogleAccount()], workCalendar } = options;
  const createAccount = (account: NewFakeAccount) => fakes.createAccount({ name, ...account });
  const fakeAccounts = await Promise.all(accounts.map(createAccount));

  const parent = await signInParent(fakeAccounts[0] ?? (await createAccount(buildGoogleAccount())));
  for (const account of fakeAccounts) await parent.connectAccount(account);
  const workCalendarId = workCalendar ? parent.getCalendar(workCalendar).id : undefined;
  const body = { onboardingDone: true, workCalendarId, ...options.settings };
  await api.updateMe({ client: parent.client, body });
  return parent;
}

export async function linkPartners(inviter: Parent, invitee: Parent): Promise<void> {
  const { data: invite } = await api.createInvite({ client: inviter.client });
  await api.joinPartner({ client: invitee.client, body: { inviteCode: invite.inviteCode } });
}

async function signInParent(account: FakeAccount): Promise<Parent> {
  const client = createApiClient();
  const result = await authorizeAccount(client, account, "sign_in");
  const { data } = await api.createSession({ client, body: { ...result, timeZone: TIME_ZONE } });
  return new Parent({ token: data.token, userId: data.user.id }, account);
}

async function authorizeAccount(
  client: Client,
  account: FakeAccount,
  purpose: api.Purpose,
): Promise<api.OAuthResult> {
  const codeVerifier = randomBytes(32).toString("base64url");
  const codeChallenge = createHash("sha256").update(codeVerifier).digest("base64url");
  const body = { provider: account.provider, purpose, codeChallenge };
  const { data } = await api.startOauth({ client, body });
  const { redirectUrl } = await fakes.completeConsent(data.authorizationUrl, account.id);
  const code = new URL(redirectUrl).searchParams.get("code");
  if (!code) throw new Error(`redirectUrl=${redirectUrl} has no code`);
  return { code, state: data.state, codeVerifier };
}

/** Dana blocks time on "Work" and shares with Sam. Each has a Google calendar named "Family". */
export async function createCouple(
  workEvents: NewFakeEvent[] = [],
): Promise<{ dana: Parent; sam: Parent }> {
  const [dana, sam] = await Promise.all([
    createParent({
      accounts: [buildGoogleAccount(), buildWorkAccount(workEvents)],
      workCalendar: "Work",
    }),
    createParent({ name: "Sam Whitlock" }),
  ]);
  await linkPartners(dana, sam);
  return { dana, sam };
}

export async function listEventTitles(
  parent: Parent,
  calendarName: string,
): Promise<(string | null)[]> {
  return (await parent.listProviderEvents(calendarName)).map(({ title }) => title);
}
