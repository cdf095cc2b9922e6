import { permissions } from "./permissions";

let mockResponse = { granted: false, canAskAgain: true };

jest.mock("expo-audio", () => ({
  getRecordingPermissionsAsync: () => Promise.resolve(mockResponse),
  requestRecordingPermissionsAsync: () => Promise.resolve(mockResponse),
}));
jest.mock("expo-calendar", () => ({ getCalendarPermissions: () => Promise.resolve(mockResponse) }));
jest.mock("expo-image-picker", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads %j as %s", async (response, expectedStatus) => {
  mockResponse = response;

  expect(await permissions.getStatus("calendar")).toBe(expectedStatus);
});

test("stays denied after a refusal, although Android would prompt again", async () => {
  mockResponse = { granted: false, canAskAgain: true };

  await permissions.request("microphone");

  expect(await permissions.getStatus("microphone")).toBe("denied");
});

test("reads a permission that was granted in Settings after a refusal", async () => {
  mockResponse = { granted: false, canAskAgain: false };
  await permissions.request("microphone");

  mockResponse = { granted: true, canAskAgain: true };

  expect(await permissions.getStatus("microphone")).toBe("granted");
});
