import { Fragment } from "react";

import { useIsOnline } from "~/hooks/useIsOnline";
import { useSessionStore } from "~/stores/session-store";
import { executeDeviceWork, syncDeviceCalendars } from "./device-calendars/calendar-sync";
import { revokeQueuedSessions } from "./session-revocations";
import { useCaptureUploads } from "./useCaptureUploads";
import { useLiveUpdates } from "./useLiveUpdates";
import { useNotificationTaps } from "./useNotificationTaps";
import { usePushRegistration } from "./usePushRegistration";
import { useShareIntake } from "./useShareIntake";
import { useSyncTask } from "./useSyncTask";

function SessionRevocations() {
  useSyncTask(revokeQueuedSessions);
  return null;
}

function ServerSync({ token }: { token: string }) {
  const runCalendarSubtask = useSyncTask(syncDeviceCalendars);
  useLiveUpdates(token, () => runCalendarSubtask(executeDeviceWork));
  useCaptureUploads();
  usePushRegistration();
  return null;
}

/** Runs the work that needs no screen. The root layout mounts it once. */
export function SyncController() {
  const token = useSessionStore((state) => state.session?.token);
  const isOnline = useIsOnline();
  useShareIntake();
  useNotificationTaps();

  // Each sign-in, sign-out and reconnection mounts the children again, which restarts their work.
  if (!isOnline) return null;
  return (
    <Fragment key={token}>
      <SessionRevocations />
      {token !== undefined && <ServerSync token={token} />}
    </Fragment>
  );
}
