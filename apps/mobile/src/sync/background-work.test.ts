import { createCapture, listAccounts } from "~/api/generated";
import { createFakeDeviceServices } from "~/device/testing/fake-device-services";
import { startSession } from "~/stores/session-store";
import { fakeApi } from "~/testing/fake-api";
import { createCaptureSummary } from "~/testing/inbox-factories";
import { scheduleBackgroundWork } from "./background-work";
import { saveCapture } from "./capture-queue";
import { loadCaptureQueue } from "./capture-queue-store";
import { setQueuedCaptures } from "./testing/queue-factories";

test("the background task uploads captures from an earlier launch", async () => {
  const services = createFakeDeviceServices();
  fakeApi.setResponse(listAccounts, []);
  fakeApi.setResponse(createCapture, createCaptureSummary());
  startSession({ token: "session-token", userId: "user-1" });
  const { id } = await saveCapture(services, { source: "text", text: "Dentist Friday 3pm" });
  setQueuedCaptures([]);

  scheduleBackgroundWork(services, loadCaptureQueue());
  await jest.mocked(services.registerBackgroundTask).mock.lastCall?.[0]();

  expect(fakeApi.getRequests(createCapture)).toMatchObject([{ body: { id } }]);
});
