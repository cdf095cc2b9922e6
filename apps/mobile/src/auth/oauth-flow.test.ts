import { connectAccount, createSession } from "~/api/generated";
import { createFakeDeviceServices } from "~/device/testing/fake-device-services";
import { createAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { createFakeOAuth, getLastOAuthState } from "~/testing/fake-oauth";
import { completeOAuthFlow, runOAuthFlow } from "./oauth-flow";

const CONNECT_REQUEST = { provider: "google", purpose: "connect" } as const;

beforeEach(() => fakeApi.setResponse(connectAccount, createAccount()));

test("redeems the code with the attempt's verifier", async () => {
  const services = createFakeDeviceServices(createFakeOAuth({ code: "4/a+b" }));

  await runOAuthFlow(services, CONNECT_REQUEST);

  expect(fakeApi.getRequests(connectAccount)).toEqual([
    { body: { code: "4/a+b", state: getLastOAuthState(), codeVerifier: "code-verifier" } },
  ]);
});

test("redeems a redirect that arrives twice only once", async () => {
  const services = createFakeDeviceServices(createFakeOAuth({ code: "code-1" }));
  await runOAuthFlow(services, CONNECT_REQUEST);

  const outcome = await completeOAuthFlow(services, { state: getLastOAuthState(), code: "code-1" });

  expect(outcome.status).toBe("completed");
  expect(fakeApi.getRequests(connectAccount)).toHaveLength(1);
});

test("redeems a redirect that arrives after the browser reported a dismissal", async () => {
  const services = createFakeDeviceServices(createFakeOAuth(null));
  await runOAuthFlow(services, CONNECT_REQUEST);

  await completeOAuthFlow(services, { state: getLastOAuthState(), code: "code-1" });

  expect(fakeApi.getRequests(connectAccount)).toHaveLength(1);
});

test("refuses a redirect whose state belongs to no attempt", async () => {
  const services = createFakeDeviceServices(createFakeOAuth({ state: "other", code: "code-1" }));

  await expect(runOAuthFlow(services, CONNECT_REQUEST)).rejects.toMatchObject({
    code: "oauth_failed",
  });

  expect(fakeApi.getRequests(connectAccount)).toEqual([]);
  expect(fakeApi.getRequests(createSession)).toEqual([]);
});
