import type { PreviewApi } from "./preview-api-types";
import { addEvent, deleteEvent, listAllEvents, moveEvent } from "./services/calendars";
import { emitForeground } from "./services/foreground";
import { emitTap, getPushToken, setLaunchNotification } from "./services/notifications";
import { setPermission } from "./services/permissions";
import { shareContent } from "./services/share-intent";

export const previewApi: PreviewApi = {
  share: ({ text = null, title = null, files = [] }) => {
    const localFiles = files.map(({ name, mimeType, base64 }) => ({
      uri: `data:${mimeType};base64,${base64}`,
      name,
      mimeType,
    }));
    shareContent({ text, title, files: localFiles });
  },
  setPermission: (name, status) => {
    setPermission(name, status);
    emitForeground();
  },
  getPushToken,
  tapNotification: emitTap,
  setLaunchNotification,
  listCalendarEvents: listAllEvents,
  addCalendarEvent: (event) => {
    addEvent(event);
    emitForeground();
  },
  moveCalendarEvent: (id, span) => {
    moveEvent(id, span);
    emitForeground();
  },
  deleteCalendarEvent: (id) => {
    deleteEvent(id);
    emitForeground();
  },
};
