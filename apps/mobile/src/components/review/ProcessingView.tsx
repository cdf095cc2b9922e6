import type { ReactNode } from "react";

import type { CaptureSource } from "~/api/generated";
import { ProgressStages } from "~/components/capture/ProgressStages";
import { UploadNotice } from "~/components/capture/UploadNotice";
import { ActionButton } from "~/components/ui/ActionButton";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { StateMessage } from "~/components/ui/StateMessage";
import { useGoBack } from "~/hooks/useGoBack";
import type { QueuedCapture } from "~/sync/capture-queue-store";
import { isUploadDeferred } from "~/utils/capture-progress";
import { getSourceIcon } from "~/utils/capture-sources";
import type { ReviewViewProps } from "./review-view-props";
import { ReviewFrame } from "./ReviewFrame";

export function ProcessingView({ capture, query, onOpenSheet }: ReviewViewProps) {
  return (
    <ProgressFrame source={capture.source} onOpenMenu={() => onOpenSheet("menu")}>
      <QueryStatusBanner
        query={query}
        subject="this capture"
        offlineDetail="Your capture was sent"
      />
      <ProgressStages source={capture.source} capture={capture} />
    </ProgressFrame>
  );
}

/** For a capture that is only in the phone's queue. */
export function UploadingView({ capture }: { capture: QueuedCapture }) {
  const isDeferred = isUploadDeferred(capture);
  return (
    <ProgressFrame source={capture.source} title={isDeferred ? "Saved for later" : undefined}>
      {isDeferred ? <UploadNotice capture={capture} /> : <ProgressStages source={capture.source} />}
    </ProgressFrame>
  );
}

interface ProgressFrameProps {
  source: CaptureSource;
  title?: string;
  onOpenMenu?: () => void;
  children: ReactNode;
}

function ProgressFrame({
  source,
  title = "Finding your events",
  onOpenMenu,
  children,
}: ProgressFrameProps) {
  const goBack = useGoBack();
  return (
    <ReviewFrame
      onOpenMenu={onOpenMenu}
      footer={<ActionButton label="Review later" variant="secondary" onPress={goBack} />}
    >
      <StateMessage
        icon={getSourceIcon(source)}
        title={title}
        message="No need to wait. It will be in your Inbox."
      />
      {children}
    </ReviewFrame>
  );
}
