import { useIsOnline } from "~/hooks/useIsOnline";
import { useSessionStore } from "~/stores/session-store";
import { useCaptureUploads } from "./useCaptureUploads";
import { useDeviceCalendarSync } from "./useDeviceCalendarSync";
import { useLiveUpdates } from "./useLiveUpdates";
import { useNotificationTaps } from "./useNotificationTaps";
import { usePushRegistration } from "./usePushRegistration";
import { useShareIntake } from "./useShareIntake";

/** Mounts again after each sign-in and reconnection, which restarts all of its hooks. */
function ServerSync({ token }: { token: string }) {
  const executeDeviceWork = useDeviceCalendarSync();
  useLiveUpdates(token, executeDeviceWork);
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

  return token && isOnline ? <ServerSync key={token} token={token} /> : null;
}
