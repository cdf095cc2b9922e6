import { startSession, useSessionStore } from "~/stores/session-store";
import { fakeApi } from "~/testing/fake-api";
import { getMe, updateMe } from "./generated";
import { REQUEST_TIMEOUT_MS } from "./timeout-fetch";

const UNAUTHORIZED_ERROR = { status: 401, code: "unauthenticated", message: "Sign in again." };

beforeEach(() => startSession({ token: "first-token", userId: "user-1" }));
afterEach(() => jest.useRealTimers());

test("sends the session token as a bearer header", async () => {
  const { request } = await getMe({ throwOnError: false });

  expect(request.headers.get("Authorization")).toBe("Bearer first-token");
});

test("sends the token of the `auth` option instead of the session's", async () => {
  const { request } = await getMe({ auth: "previous-token", throwOnError: false });

  expect(request.headers.get("Authorization")).toBe("Bearer previous-token");
});

test("a 401 ends the session", async () => {
  fakeApi.setError(getMe, UNAUTHORIZED_ERROR);

  await getMe({ throwOnError: false });

  expect(useSessionStore.getState()).toEqual({ session: null, hasExpired: true });
});

test("a 401 for a previous token keeps the current session", async () => {
  await getMe({
    throwOnError: false,
    fetch: () => {
      startSession({ token: "second-token", userId: "user-1" });
      return Promise.resolve(new Response(JSON.stringify(UNAUTHORIZED_ERROR), { status: 401 }));
    },
  });

  expect(useSessionStore.getState().session?.token).toBe("second-token");
});

test("a 422 carries the field errors", async () => {
  const error = {
    status: 422,
    code: "invalid_input",
    message: "Check your name.",
    fieldErrors: { displayName: "Enter a name." },
  };
  fakeApi.setError(updateMe, error);

  await expect(updateMe({ body: { displayName: "" } })).rejects.toMatchObject(error);
});

test("an error page from a proxy is replaced by a plain message", async () => {
  const fetch = () => Promise.resolve(new Response("<h1>Bad Gateway</h1>", { status: 502 }));

  await expect(getMe({ fetch })).rejects.toThrow("Something went wrong on our side.");
});

test("an unreachable server is a network error", async () => {
  fakeApi.setNetworkError(getMe);

  await expect(getMe()).rejects.toMatchObject({ status: 0, code: "network_error" });
});

test("a request times out after 10 seconds", async () => {
  jest.useFakeTimers();
  fakeApi.setPending(getMe);

  const result = getMe({ throwOnError: false });
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect((await result).error).toMatchObject({ status: 0, code: "timeout" });
});
