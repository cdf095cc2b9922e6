import CircleAlert from "lucide-react-native/icons/circle-alert";

import { StatusBanner } from "~/components/ui/StatusBanner";

/** Reports that the upload queue could not write a capture to the phone's storage. */
export function SaveErrorBanner({ onRetry }: { onRetry: () => void }) {
  return (
    <StatusBanner
      tone="danger"
      icon={CircleAlert}
      title="Couldn’t save this"
      message="Free up some space on your phone, then try again."
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}
