import { permissions } from "./permissions";

let mockResponse: { status?: string; granted: boolean; canAskAgain: boolean };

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

test.each([
  ["calendar", "denied"],
  ["microphone", "undetermined"],
] as const)("reads a withdrawn %s permission as %s", async (name, expectedStatus) => {
  mockResponse = { status: "denied", granted: false, canAskAgain: true };

  expect(await permissions.getStatus(name)).toBe(expectedStatus);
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
