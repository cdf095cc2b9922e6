import {
  AttendeeStatus,
  Availability,
  EntityTypes,
  EventAccessLevel,
  ExpoCalendar,
  getCalendars,
  getDefaultCalendarSync,
  type ExpoCalendarEvent,
} from "expo-calendar";
import { Platform } from "react-native";

import type { DeviceCalendar, DeviceCalendarService, DeviceEvent } from "../calendar-types";
import { androidCalendarPlatform } from "./calendar-android";
import { iosCalendarPlatform } from "./calendar-ios";
import { readSpan } from "./calendar-platform";

const PRIVATE_ACCESS_LEVELS = [EventAccessLevel.PRIVATE, EventAccessLevel.CONFIDENTIAL];
// The iOS module spells this status differently from the EventStatus enum.
const CANCELLED_STATUSES: string[] = ["canceled", "cancelled"];

const isAndroid = Platform.OS === "android";
const platform = isAndroid ? androidCalendarPlatform : iosCalendarPlatform;

function isPrimaryCalendar(calendar: ExpoCalendar): boolean {
  if (isAndroid) return calendar.isPrimary ?? false;
  // getDefaultCalendarSync throws on a phone that has no writable calendar.
  return calendar.allowsModifications && calendar.id === getDefaultCalendarSync().id;
}

function readCalendar(calendar: ExpoCalendar): DeviceCalendar {
  const sourceName = calendar.source.name || calendar.source.type;
  return {
    id: calendar.id,
    name: calendar.title || sourceName,
    // iOS formats a color outside sRGB with extra digits.
    color: calendar.color?.match(/^#[0-9a-f]{6}$/i)?.[0] ?? null,
    writable: calendar.allowsModifications,
    isPrimary: isPrimaryCalendar(calendar),
    sourceName,
    supportsPrivateEvents: isAndroid,
  };
}

/** iOS marks the user's own attendee entry. Android identifies it by the calendar's owner. */
async function isDeclined(event: ExpoCalendarEvent, ownerAccount?: string): Promise<boolean> {
  const isInvitation = isAndroid ? event.organizerEmail !== ownerAccount : Boolean(event.organizer);
  if (!isInvitation) return false;
  const attendees = await event.getAttendees();
  const user = attendees.find((attendee) =>
    isAndroid ? attendee.email === ownerAccount : attendee.isCurrentUser,
  );
  return user?.status === AttendeeStatus.DECLINED;
}

async function readEvent(event: ExpoCalendarEvent, calendar: ExpoCalendar): Promise<DeviceEvent> {
  const isFree =
    event.availability === Availability.FREE || (await isDeclined(event, calendar.ownerAccount));
  return {
    ...(event.allDay ? platform.readAllDaySpan(event) : readSpan(event)),
    // Android gives an edited occurrence its own id, and names its series in originalId.
    id: event.originalId ?? event.id,
    title: event.title,
    location: event.location,
    allDay: event.allDay,
    isBusy: !isFree,
    isPrivate: PRIVATE_ACCESS_LEVELS.some((accessLevel) => accessLevel === event.accessLevel),
    idempotencyKey: platform.readIdempotencyKey(event),
    originalStart: platform.readOriginalStart(event),
  };
}

export const calendars: DeviceCalendarService = {
  listCalendars: async () => {
    const eventCalendars = await getCalendars(EntityTypes.EVENT);
    // Android lists no events for a hidden calendar, which would then look free.
    return eventCalendars.filter((calendar) => calendar.isVisible !== false).map(readCalendar);
  },

  listEvents: async (calendarId, { start, end }) => {
    const calendar = await ExpoCalendar.get(calendarId);
    const events = await calendar.listEvents(new Date(start), new Date(end));
    const activeEvents = events.filter((event) => !CANCELLED_STATUSES.includes(event.status));
    return Promise.all(activeEvents.map((event) => readEvent(event, calendar)));
  },

  createEvent: async (calendarId, input) =>
    platform.createEvent(await ExpoCalendar.get(calendarId), input),

  deleteEvent: async (calendarId, firstOccurrence) =>
    platform.deleteEvent(await ExpoCalendar.get(calendarId), firstOccurrence),
};
