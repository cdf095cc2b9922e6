import type { NewFakeAccount } from "./fake-types";
import { buildWorkAccount } from "./parents";

/** A Google account with a read-only calendar, and a Microsoft work account. */
export function buildExampleAccounts(): NewFakeAccount[] {
  const googleAccount: NewFakeAccount = {
    provider: "google",
    calendars: [
      { name: "Family", color: "#b79cff" },
      { name: "Personal", color: "#f794c6" },
      { name: "Holidays", color: "#87a3a0", accessRole: "reader" },
    ],
  };
  return [googleAccount, buildWorkAccount()];
}
