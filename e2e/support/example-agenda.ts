import type { Page } from "@playwright/test";
import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import { openApp, setDeviceTime } from "./app";
import { addEventsFromText } from "./captures";
import { formatDate, getNextWeekday } from "./dates";
import type { NewFakeAccount, NewFakeEvent } from "./fake-types";
import { buildWorkAccount, createParent, linkPartners, type Parent } from "./parents";
import { refreshCalendars } from "./upcoming";

/** Counts from next Monday, which `openExampleAgenda` makes the phone's today. */
export function getExampleDate(dayOffset: number): string {
  return lightFormat(addDays(parseISO(getNextWeekday("Monday")), dayOffset), "yyyy-MM-dd");
}

/** `timeRange` is `HH:mm-HH:mm`. */
export function buildExampleEvent(
  title: string,
  dayOffset: number,
  timeRange: string,
  fields: Partial<NewFakeEvent> = {},
): NewFakeEvent {
  const date = getExampleDate(dayOffset);
  const [startTime, endTime] = timeRange.split("-");
  return { title, start: `${date}T${startTime}`, end: `${date}T${endTime}`, ...fields };
}

export function buildAgendaAccounts(): NewFakeAccount[] {
  const rrule = "FREQ=WEEKLY";
  const familyEvents = [
    buildExampleEvent("Soccer game", 5, "10:00-11:30", { location: "Riverside Park" }),
    { title: "Cabin weekend", start: getExampleDate(11), end: getExampleDate(14) },
    buildExampleEvent("Theo’s birthday party", 26, "14:00-16:00", { location: "Jump Zone" }),
  ];
  const personalEvents = [
    buildExampleEvent("Pilates with Priya", 0, "19:00-20:00", { location: "Studio Nine", rrule }),
    buildExampleEvent("Book club", 2, "20:00-21:30"),
  ];
  const schoolEvents = [
    buildExampleEvent("Mia’s assembly", 1, "09:00-10:00", { location: "Main hall" }),
    { title: "Picture day", start: getExampleDate(3) },
    buildExampleEvent("Science fair", 31, "18:00-19:30"),
  ];
  const calendars = [
    { name: "Family", color: "#b79cff", events: familyEvents },
    { name: "Personal", color: "#f794c6", events: personalEvents },
    { name: "School", color: "#55d6dc", events: schoolEvents },
  ];
  const workEvents = [
    buildExampleEvent("Team planning", 0, "10:00-10:45", { rrule }),
    buildExampleEvent("Supplier call", 1, "09:30-10:00"),
    buildExampleEvent("Design review", 2, "13:00-14:00", { rrule }),
    buildExampleEvent("Budget review", 4, "15:00-16:00", { rrule }),
  ];
  return [{ provider: "google", calendars }, buildWorkAccount(workEvents)];
}

/** Dana has four busy calendars, two events of her own capture, and one from Sam. */
export async function createExampleParent(): Promise<Parent> {
  const [dana, sam] = await Promise.all([
    createParent({ accounts: buildAgendaAccounts(), workCalendar: "Work" }),
    createParent({ name: "Sam Whitlock" }),
  ]);
  await linkPartners(dana, sam);
  const formatDay = (dayOffset: number) => formatDate(getExampleDate(dayOffset));
  await addEventsFromText(
    dana,
    `Theo’s dentist ${formatDay(0)} 2:30-3:15pm at Maple Dental, remind me 1 hour before`,
  );
  await addEventsFromText(dana, `Swim practice every Thursday at 5pm starting ${formatDay(3)}`);
  await addEventsFromText(sam, `Family dinner ${formatDay(1)} at 6:30pm`);
  return dana;
}

export async function openExampleAgenda(page: Page, parent: Parent): Promise<void> {
  await refreshCalendars(parent);
  await setDeviceTime(page, `${getExampleDate(0)}T09:41`);
  await openApp(page, parent);
}
