import { EnterView } from "~/components/ui/EnterView";
import { StatusBanner } from "~/components/ui/StatusBanner";
import { useCaptureCounts } from "~/hooks/useCaptureCounts";
import { formatCount } from "~/utils/text";

interface ProcessingStripProps {
  /** The number of captures that the server has not received yet. */
  uploadCount: number;
  onPress: () => void;
}

export function ProcessingStrip({ uploadCount, onPress }: ProcessingStripProps) {
  const captureCount = uploadCount + (useCaptureCounts().data?.processingCount ?? 0);
  if (captureCount === 0) return null;

  return (
    <EnterView>
      <StatusBanner
        tone="brand"
        icon="spinner"
        title={`Processing ${formatCount(captureCount, "capture")}`}
        link={{ label: "View", onPress }}
        className="mb-2"
      />
    </EnterView>
  );
}
