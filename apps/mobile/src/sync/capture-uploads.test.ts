import AsyncStorage from "@react-native-async-storage/async-storage";

import { createCapture, deleteCapture } from "~/api/generated";
import type { DeviceServices } from "~/device/device-services";
import { createFakeDeviceServices } from "~/device/testing/fake-device-services";
import { endSession, startSession } from "~/stores/session-store";
import { fakeApi } from "~/testing/fake-api";
import { createCaptureSummary } from "~/testing/inbox-factories";
import { discardCapture, saveCapture } from "./capture-queue";
import { findQueuedCapture, getPayloadKey, loadCaptureQueue } from "./capture-queue-store";
import { uploadQueuedCaptures } from "./capture-uploads";
import { setQueuedCaptures } from "./testing/queue-factories";
import { PHOTO } from "./testing/sync-factories";

const DANA_SESSION = { token: "dana-token", userId: "dana" };
const SAM_SESSION = { token: "sam-token", userId: "sam" };

let services: DeviceServices;

beforeEach(() => {
  services = createFakeDeviceServices();
  startSession(DANA_SESSION);
  fakeApi.setResponse(createCapture, createCaptureSummary());
});
afterEach(() => jest.useRealTimers());

function saveText(text = "Dentist Friday 3pm") {
  return saveCapture(services, { source: "text", text });
}

function listUploads() {
  return fakeApi.getRequests(createCapture).map(({ body }) => body);
}

async function restartApp() {
  setQueuedCaptures([]);
  await loadCaptureQueue();
}

test("sends Thursday's capture time for a capture that is uploaded on Friday", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-14T23:30:00Z"), advanceTimers: true });
  await saveText("Dentist tomorrow 3pm");
  jest.setSystemTime(new Date("2027-01-15T14:00:00Z"));
  await restartApp();

  await uploadQueuedCaptures(services);

  expect(listUploads()).toMatchObject([{ capturedAt: "2027-01-14T23:30:00.000Z" }]);
});

test("repeats an upload with the same id after a lost response", async () => {
  const { id } = await saveText();
  fakeApi.setNetworkError(createCapture);
  await uploadQueuedCaptures(services);
  await restartApp();

  await uploadQueuedCaptures(services);

  expect(listUploads()).toMatchObject([{ id }, { id }]);
});

test("uploads a capture once when two triggers coincide", async () => {
  await saveText();

  await Promise.all([uploadQueuedCaptures(services), uploadQueuedCaptures(services)]);

  expect(listUploads()).toHaveLength(1);
});

test("removes an uploaded capture and its file from the phone", async () => {
  const { id } = await saveCapture(services, { source: "photo", files: [PHOTO] });

  await uploadQueuedCaptures(services);

  await restartApp();
  expect(findQueuedCapture(id)).toBeUndefined();
  expect(await services.payloads.getFormPart(getPayloadKey(id, 0))).toBeNull();
});

test("keeps a rejected capture with the server's message", async () => {
  const { id } = await saveText();
  const error = { code: "unsupported_file", message: "We can’t read that kind of file." };
  fakeApi.setError(createCapture, { status: 422, ...error });

  await uploadQueuedCaptures(services);

  await restartApp();
  expect(findQueuedCapture(id)).toMatchObject({ uploadState: "rejected", error });
});

test("uploads later captures past a rejected one, without repeating it", async () => {
  await saveText("Rejected");
  fakeApi.setError(createCapture, { status: 422, code: "invalid_fields", message: "Check it." });
  await uploadQueuedCaptures(services);
  await saveText("Accepted");

  await uploadQueuedCaptures(services);

  expect(listUploads()).toMatchObject([{ text: "Rejected" }, { text: "Accepted" }]);
});

test.each([
  [429, "rate_limited"],
  [503, "service_unavailable"],
  [403, "unexpected_response"],
])("retries after status %i with the code %s", async (status, code) => {
  const { id } = await saveText();
  fakeApi.setError(createCapture, { status, code, message: "Try again." });

  await uploadQueuedCaptures(services);

  expect(findQueuedCapture(id)?.uploadState).toBe("retrying");
});

test("drops a capture that the user deleted on the server", async () => {
  const { id } = await saveText();
  fakeApi.setError(createCapture, { status: 410, code: "capture_deleted", message: "Deleted." });

  await uploadQueuedCaptures(services);

  expect(findQueuedCapture(id)).toBeUndefined();
});

test("deletes a capture from the server if it was discarded during its upload", async () => {
  const { id } = await saveText();
  fakeApi.setResponse(deleteCapture);
  fakeApi.setHandler(createCapture, async () => {
    await discardCapture(services, id);
    return createCaptureSummary();
  });

  await uploadQueuedCaptures(services);

  expect(fakeApi.getRequests(deleteCapture)).toMatchObject([{ path: { capture_id: id } }]);
});

test("rejects a capture whose file is missing", async () => {
  const { id } = await saveCapture(services, { source: "photo", files: [PHOTO] });
  await services.payloads.deleteFile(getPayloadKey(id, 0));

  await uploadQueuedCaptures(services);

  expect(findQueuedCapture(id)?.error?.code).toBe("payload_missing");
});

test("uploads a capture after its expired session is renewed", async () => {
  const { id } = await saveText();
  fakeApi.setError(createCapture, { status: 401, code: "unauthenticated", message: "Sign in." });
  await uploadQueuedCaptures(services);
  startSession(DANA_SESSION);

  await uploadQueuedCaptures(services);

  expect(listUploads()).toMatchObject([{ id }, { id }]);
});

test("never uploads a capture to another account", async () => {
  await saveText();
  startSession(SAM_SESSION);

  await uploadQueuedCaptures(services);

  expect(listUploads()).toEqual([]);
});

test("binds a signed-out share to the first account that tries to upload it", async () => {
  endSession();
  await saveCapture(services, { source: "share_text", text: "Book fair Friday" });
  startSession(DANA_SESSION);
  fakeApi.setNetworkError(createCapture);
  await uploadQueuedCaptures(services);
  startSession(SAM_SESSION);

  await uploadQueuedCaptures(services);

  expect(listUploads()).toHaveLength(1);
});

test.each(["Piano on Wednesday at 4", null])(
  "sends a voice note with transcript=%s",
  async (transcript) => {
    jest.mocked(services.transcribeRecording).mockResolvedValue(transcript);
    const file = { uri: "file:///note.m4a", name: "note.m4a", mimeType: "audio/mp4" };
    await saveCapture(services, { source: "voice", files: [file], durationMs: 3000 });

    await uploadQueuedCaptures(services);

    expect(listUploads()).toMatchObject([{ transcript, files: [expect.any(Blob)] }]);
  },
);

test("loads the other captures when a stored one is damaged", async () => {
  const { id } = await saveText();
  await AsyncStorage.setItem("capture-queue:damaged", "{");

  await restartApp();

  expect(findQueuedCapture(id)).toBeDefined();
});
