import { useIsFocused, useRouter } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import { useEffect, type ReactNode } from "react";

import type { CaptureSource } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { AppText } from "~/components/ui/AppText";
import { ButtonRow } from "~/components/ui/ButtonRow";
import { EnterView } from "~/components/ui/EnterView";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { useCapture } from "~/hooks/useCapture";
import { useDeleteCapture } from "~/hooks/useDeleteCapture";
import { useGoBack } from "~/hooks/useGoBack";
import { useHapticWhen } from "~/hooks/useHapticWhen";
import { useQueuedCapture } from "~/sync/useQueuedCaptures";
import { isProcessed, isReviewable, isUploadDeferred } from "~/utils/capture-progress";
import { CaptureHeader } from "./CaptureHeader";
import { FailedCaptureActions } from "./FailedCaptureActions";
import { FailureCard } from "./FailureCard";
import { ProgressStages } from "./ProgressStages";
import { UploadNotice } from "./UploadNotice";

interface CaptureProgressScreenProps {
  title: string;
  captureId: string;
  source: CaptureSource;
  /** The button that deletes the capture. `onPress` returns to the input. */
  restart: { label: string; icon?: LucideIcon; onPress: () => void };
  /** While a notice is shown, Review opens with a tap instead of by itself. */
  notice?: ReactNode;
  renderPreview: (isInProgress: boolean) => ReactNode;
}

/** Follows a submitted capture through its upload and processing, then opens Review. */
export function CaptureProgressScreen({
  title,
  captureId,
  source,
  restart,
  notice,
  renderPreview,
}: CaptureProgressScreenProps) {
  const router = useRouter();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const queuedCapture = useQueuedCapture(captureId);
  const captureQuery = useCapture(captureId);
  const deletion = useDeleteCapture(captureId);

  const capture = captureQuery.data;
  const isDeferred = queuedCapture !== undefined && isUploadDeferred(queuedCapture);
  const hasFailed = capture !== undefined && !isReviewable(capture);
  const isReady = capture !== undefined && isProcessed(capture) && !hasFailed;
  const shouldOpenReview = isReady && isFocused && !notice;
  const reviewPath = `/review/${captureId}`;

  useEffect(() => {
    if (shouldOpenReview) router.replace(reviewPath);
  }, [shouldOpenReview, reviewPath, router]);

  useHapticWhen(hasFailed, "error");

  function restartCapture() {
    deletion.mutate();
    restart.onPress();
  }

  function replaceCapture(path: string) {
    // A new Text screen would start without the typed text.
    if (source === "text" && path === "/capture/text") return restartCapture();
    // After a server fault the input itself may be readable, so it stays in the Inbox.
    if (capture?.error !== "processing_failed") deletion.mutate();
    router.replace(path);
  }

  const progressFooter = (
    <>
      {!isReady && (
        <AppText variant="detail" tone="secondary" className="pb-1 text-center">
          No need to wait. It will be in your Inbox.
        </AppText>
      )}
      <ButtonRow>
        <ActionButton {...restart} variant="secondary" onPress={restartCapture} />
        {isReady ? (
          <ActionButton label="Review" onPress={() => router.replace(reviewPath)} />
        ) : (
          <ActionButton
            label={isDeferred ? "Done" : "Review later"}
            variant={isDeferred ? "primary" : "secondary"}
            onPress={goBack}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <ScreenFrame
      header={<CaptureHeader title={title} />}
      footer={
        hasFailed ? (
          <FailedCaptureActions capture={capture} onOpenCapture={replaceCapture} />
        ) : (
          progressFooter
        )
      }
      contentClassName="gap-3"
    >
      {!queuedCapture && !isReady && !hasFailed && (
        <QueryStatusBanner
          query={captureQuery}
          subject="this capture"
          offlineDetail="Your capture was sent"
        />
      )}
      {notice}
      {renderPreview(!isDeferred && !hasFailed && !isReady)}
      <EnterView>
        {isDeferred && <UploadNotice capture={queuedCapture} />}
        {hasFailed && <FailureCard capture={capture} />}
        {!isDeferred && !hasFailed && <ProgressStages source={source} capture={capture} />}
      </EnterView>
    </ScreenFrame>
  );
}
