import * as api from "~/api/generated";
import type { DeviceServices, PermissionStatus } from "~/device/device-services";
import { ALL_DAY_INPUT, createEventInput } from "~/device/testing/calendar-factories";
import { HOME_CALENDAR } from "~/device/testing/fake-calendar-service";
import { createFakeDeviceServices } from "~/device/testing/fake-device-services";
import { startSession } from "~/stores/session-store";
import { createAccount, createCalendar } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { createWrite } from "../testing/sync-factories";
import { connectDeviceCalendars, executeDeviceWork, syncDeviceCalendars } from "./calendar-sync";

const DEVICE_ACCOUNT = createAccount({
  id: "account-device",
  provider: "device",
  installationId: "installation-1",
  calendars: [createCalendar({ id: "calendar-home", providerCalendarId: HOME_CALENDAR.id })],
});

let services: DeviceServices;

function setPermission(status: PermissionStatus) {
  jest.mocked(services.permissions.getStatus).mockResolvedValue(status);
}

function listUploadedEvents() {
  return fakeApi.getRequests(api.uploadDeviceEvents).flatMap(({ body }) => body.events);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T14:00:00Z"), advanceTimers: true });
  services = createFakeDeviceServices();
  startSession({ token: "session-token", userId: "user-1" });
  fakeApi.setResponse(api.listAccounts, [DEVICE_ACCOUNT]);
  fakeApi.setResponse(api.uploadDeviceCalendars, DEVICE_ACCOUNT);
  fakeApi.setResponse(api.claimDeviceWork, { writes: [], checks: [] });
  fakeApi.setResponse(api.uploadDeviceEvents);
  fakeApi.setResponse(api.reportDeviceWrite);
  fakeApi.setResponse(api.removeAccount);
});

test("uploads an event that is 366 days ahead", async () => {
  const span = { start: "2028-01-12T20:00:00.000Z", end: "2028-01-12T21:00:00.000Z" };
  await services.calendars.createEvent(HOME_CALENDAR.id, createEventInput(span));

  await syncDeviceCalendars(services);

  expect(listUploadedEvents()).toMatchObject([span]);
});

test("uploads an all-day event as dates", async () => {
  await services.calendars.createEvent(HOME_CALENDAR.id, ALL_DAY_INPUT);

  await syncDeviceCalendars(services);

  expect(listUploadedEvents()).toMatchObject([
    { start: "2027-06-01", end: "2027-06-02", allDay: true },
  ]);
});

test("acknowledges a pending write", async () => {
  fakeApi.setResponse(api.claimDeviceWork, { writes: [createWrite()], checks: [] });

  await executeDeviceWork(services);

  expect(fakeApi.getRequests(api.reportDeviceWrite)).toMatchObject([
    { path: { write_id: "write-1" }, body: { version: 1, outcome: "applied" } },
  ]);
});

test("uploads nothing when only another phone is connected", async () => {
  fakeApi.setResponse(api.listAccounts, [{ ...DEVICE_ACCOUNT, installationId: "other-phone" }]);

  await syncDeviceCalendars(services);

  expect(fakeApi.getRequests(api.uploadDeviceCalendars)).toEqual([]);
});

test("does not restore an account that the user removed", async () => {
  await connectDeviceCalendars(services);
  fakeApi.setResponse(api.listAccounts, []);

  await syncDeviceCalendars(services);

  expect(fakeApi.getRequests(api.uploadDeviceCalendars)).toHaveLength(1);
});

test("removes the account when the permission is withdrawn", async () => {
  setPermission("denied");

  await syncDeviceCalendars(services);

  expect(fakeApi.getRequests(api.removeAccount)).toMatchObject([
    { path: { account_id: DEVICE_ACCOUNT.id } },
  ]);
});

test("connects once a refused permission is granted in Settings", async () => {
  fakeApi.setResponse(api.listAccounts, []);
  setPermission("denied");
  await connectDeviceCalendars(services);
  setPermission("granted");

  await syncDeviceCalendars(services);

  expect(fakeApi.getRequests(api.uploadDeviceCalendars)).toHaveLength(1);
});
