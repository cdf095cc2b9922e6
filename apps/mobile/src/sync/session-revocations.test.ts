import { deleteSession } from "~/api/generated";
import type { DeviceServices } from "~/device/device-services";
import { createFakeDeviceServices } from "~/device/testing/fake-device-services";
import { fakeApi } from "~/testing/fake-api";
import { queueRevocation, revokeQueuedSessions } from "./session-revocations";

let services: DeviceServices;

function listSentTokens() {
  return fakeApi.getRequests(deleteSession).map(({ auth }) => auth);
}

beforeEach(async () => {
  services = createFakeDeviceServices();
  await queueRevocation(services, "dana-token");
});

test("revokes each queued session once", async () => {
  fakeApi.setResponse(deleteSession);
  await queueRevocation(services, "sam-token");

  await revokeQueuedSessions(services);
  await revokeQueuedSessions(services);

  expect(listSentTokens()).toEqual(["dana-token", "sam-token"]);
});

test("keeps a token while the server is unreachable", async () => {
  fakeApi.setNetworkError(deleteSession);
  await revokeQueuedSessions(services).catch(() => undefined);
  fakeApi.setResponse(deleteSession);

  await revokeQueuedSessions(services);

  expect(listSentTokens()).toEqual(["dana-token", "dana-token"]);
});

test("drops a token that is already invalid", async () => {
  fakeApi.setError(deleteSession, { status: 401, code: "unauthenticated", message: "Sign in." });

  await revokeQueuedSessions(services);
  await revokeQueuedSessions(services);

  expect(listSentTokens()).toEqual(["dana-token"]);
});
