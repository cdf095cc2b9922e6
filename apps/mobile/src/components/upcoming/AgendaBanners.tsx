import { isSameDay } from "date-fns/isSameDay";
import { useRouter } from "expo-router";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { useDebounce } from "use-debounce";

import { hasErrorCode } from "~/api/api-error";
import { REQUEST_TIMEOUT_MS } from "~/api/timeout-fetch";
import { ReconnectBanners } from "~/components/calendars/ReconnectBanners";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { StatusBanner } from "~/components/ui/StatusBanner";
import type { Agenda } from "~/hooks/useAgenda";
import { useCalendars } from "~/hooks/useCalendars";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useQueuedCaptures } from "~/sync/useQueuedCaptures";
import { formatCount, formatList } from "~/utils/text";
import { ProcessingStrip } from "./ProcessingStrip";

const NO_BREAK_SPACE = "\u00A0";
const MAX_NAMED_CALENDAR_COUNT = 2;

function summarizeCalendars(names: string[]): string {
  return names.length > MAX_NAMED_CALENDAR_COUNT
    ? formatCount(names.length, "calendar")
    : formatList(names);
}

export function AgendaBanners({ agenda, now }: { agenda: Agenda; now: Date }) {
  const { list, query, refresh } = agenda;
  const router = useRouter();
  const { formatDayMonth, formatTime } = useDateFormatter();
  const isOffline = !useIsOnline() || hasErrorCode(query.error, "network_error");
  const uploads = useQueuedCaptures().filter(({ uploadState }) => uploadState !== "rejected");
  const unreachableNames = useCalendars()
    .calendars.filter(({ id }) => list?.unreachableCalendarIds.includes(id))
    .map(({ name }) => name);

  // The API answers at once while it reads the calendars, so no request timeout reports this.
  const isReading = query.isFetchedAfterMount && query.data?.isLoading === true;
  const [wasReading] = useDebounce(isReading, REQUEST_TIMEOUT_MS);

  const hasQueryProblem = isOffline || query.failureReason !== null;
  const openInbox = () => router.navigate("/inbox");
  const retryAction = {
    label: "Retry",
    loading: refresh.isPending,
    onPress: () => refresh.mutate(),
  };
  const describeUpdate = (time: Date) =>
    `Updated ${isSameDay(time, now) ? formatTime(time) : formatDayMonth(time)}`.replaceAll(
      " ",
      NO_BREAK_SPACE,
    );

  return (
    <>
      <QueryStatusBanner
        query={query}
        subject="your calendars"
        offlineDetail={list ? describeUpdate(new Date(list.fetchedAt)) : "No saved events"}
        offlineLink={
          uploads.length > 0 ? { label: `${uploads.length} queued`, onPress: openInbox } : undefined
        }
        className="mb-2"
      />
      <ReconnectBanners className="mb-2" />
      {!hasQueryProblem && isReading && wasReading && (
        <StatusBanner
          icon="spinner"
          title="Taking longer than usual"
          message="Still loading your calendars"
          action={retryAction}
          className="mb-2"
        />
      )}
      {!hasQueryProblem && refresh.submittedAt > query.dataUpdatedAt && (
        <ErrorBanner
          error={refresh.error}
          title="Couldn’t refresh"
          onRetry={retryAction.onPress}
          className="mb-2"
        />
      )}
      {!hasQueryProblem && unreachableNames.length > 0 && (
        <StatusBanner
          tone="warning"
          icon={CloudAlert}
          title={`Can’t reach ${summarizeCalendars(unreachableNames)}`}
          message="Some events may be missing"
          action={{ ...retryAction, variant: "secondary" }}
          className="mb-2"
        />
      )}
      {!isOffline && <ProcessingStrip uploadCount={uploads.length} onPress={openInbox} />}
    </>
  );
}
