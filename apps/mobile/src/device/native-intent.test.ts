import { redirectSystemPath } from "~/app/+native-intent";

const SHARE_URL = "daycatch://dataUrl=daycatchShareKey#text";

test("starts on the home screen when a share launches the app", () => {
  expect(redirectSystemPath({ path: SHARE_URL, initial: true })).toBe("/");
});

test("keeps the current screen when a share reaches a running app", () => {
  expect(redirectSystemPath({ path: SHARE_URL, initial: false })).toBeNull();
});

test("leaves an invite link unchanged", () => {
  const path = "daycatch://invite/ABCD2345";

  expect(redirectSystemPath({ path, initial: true })).toBe(path);
});
