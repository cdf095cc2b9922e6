import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { hasErrorCode } from "~/api/api-error";
import { useIsOnline } from "~/hooks/useIsOnline";
import { ErrorBanner } from "./ErrorBanner";
import { OfflineBanner } from "./OfflineBanner";
import { StatusBanner, type StatusBannerProps } from "./StatusBanner";

interface QueryStatusBannerProps {
  query: Pick<UseQueryResult<unknown, unknown>, "error" | "failureReason" | "isFetching"> & {
    refetch: () => Promise<unknown>;
  };
  /** What `query` loads, such as `your calendars`. */
  subject: string;
  offlineDetail?: string;
  offlineLink?: StatusBannerProps["link"];
  className?: string;
}

/** Shows the offline, slow or failed state of `query`, and nothing otherwise. */
export function QueryStatusBanner({
  query,
  subject,
  offlineDetail,
  offlineLink,
  className,
}: QueryStatusBannerProps) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  async function restartQuery() {
    // Without cached data, `refetch` would wait for the request that is already in progress.
    await queryClient.cancelQueries({
      predicate: ({ state }) =>
        state.fetchFailureCount > 0 && state.fetchFailureReason === query.failureReason,
    });
    await query.refetch();
  }
  const retryAction = { label: "Retry", onPress: () => void restartQuery() };

  if (!isOnline || hasErrorCode(query.error, "network_error")) {
    return (
      <OfflineBanner
        isServerUnreachable
        detail={offlineDetail}
        link={offlineLink}
        action={
          isOnline && !offlineLink ? { ...retryAction, loading: query.isFetching } : undefined
        }
        className={className}
      />
    );
  }

  if (query.isFetching && hasErrorCode(query.failureReason, "timeout")) {
    return (
      <StatusBanner
        icon="spinner"
        title="Taking longer than usual"
        message={`Still loading ${subject}`}
        action={retryAction}
        className={className}
      />
    );
  }

  return (
    <ErrorBanner
      error={query.error}
      title={`Couldn’t load ${subject}`}
      onRetry={retryAction.onPress}
      isRetrying={query.isFetching}
      className={className}
    />
  );
}
