import CircleAlert from "lucide-react-native/icons/circle-alert";

import { getErrorMessage } from "~/api/api-error";
import { StatusBanner } from "./StatusBanner";

interface ErrorBannerProps {
  /** The banner renders nothing while this is null or undefined. */
  error: unknown;
  /** What failed, such as `Couldn’t save that`. The error's message follows it. */
  title?: string;
  onRetry?: () => void;
  isRetrying?: boolean;
  className?: string;
}

export function ErrorBanner({ error, title, onRetry, isRetrying, className }: ErrorBannerProps) {
  if (!error) return null;
  const message = getErrorMessage(error);

  return (
    <StatusBanner
      tone="danger"
      icon={CircleAlert}
      title={title ?? message}
      message={title === undefined ? undefined : message}
      action={onRetry && { label: "Retry", onPress: onRetry, loading: isRetrying }}
      className={className}
    />
  );
}
