// End-to-end tests import this module in Node, so it imports nothing from the app.

export interface PreviewShare {
  text?: string;
  title?: string;
  files?: { name: string; mimeType: string; base64: string }[];
}

/** `start` and `end` are ISO 8601 instants. An all-day event uses UTC midnights. */
export interface PreviewCalendarEvent {
  id: string;
  calendarName: string;
  title: string | null;
  start: string;
  end: string;
  allDay?: boolean;
}

/** What a user does on a phone outside the app. The dev panel and end-to-end tests call it. */
export interface PreviewApi {
  share: (content: PreviewShare) => void;
  setPermission: (
    name: "calendar" | "camera" | "microphone" | "notifications",
    status: "granted" | "denied" | "undetermined",
  ) => void;
  getPushToken: () => string;
  tapNotification: (data: Record<string, string>) => void;
  /** Makes the next page load a cold start from a tap on a notification with `data`. */
  setLaunchNotification: (data: Record<string, string>) => void;
  /** Lists every occurrence on the phone's calendars. */
  listCalendarEvents: () => PreviewCalendarEvent[];
  addCalendarEvent: (event: Omit<PreviewCalendarEvent, "id">) => void;
  moveCalendarEvent: (id: string, span: { start: string; end: string }) => void;
  deleteCalendarEvent: (id: string) => void;
}

declare global {
  interface Window {
    daycatchPreview: PreviewApi;
  }
}
