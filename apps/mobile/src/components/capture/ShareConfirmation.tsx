import { useIsFocused, useRouter } from "expo-router";
import FileX from "lucide-react-native/icons/file-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, View } from "react-native";

import { ActionButton } from "~/components/ui/ActionButton";
import { AppMark } from "~/components/ui/AppMark";
import { RingTile } from "~/components/ui/DottedRings";
import { EnterView } from "~/components/ui/EnterView";
import { ListGroup } from "~/components/ui/ListGroup";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StateMessage } from "~/components/ui/StateMessage";
import { StatusBanner } from "~/components/ui/StatusBanner";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { usePermission } from "~/device/usePermission";
import { useAuthStatus } from "~/hooks/useAuthStatus";
import { useGoBack } from "~/hooks/useGoBack";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useMe } from "~/hooks/useMe";
import type { ReceivedShare } from "~/sync/received-share-store";
import { useQueuedCaptures } from "~/sync/useQueuedCaptures";
import { playHaptic } from "~/theme/haptics";
import { isUploadDeferred } from "~/utils/capture-progress";
import { formatCount } from "~/utils/text";
import { SharedCaptureRow } from "./SharedCaptureRow";

export const AUTO_CLOSE_DELAY_MS = 2500;

const UNSUPPORTED_ADVICE = "Share text, a link, a photo, a PDF or a calendar file.";
const SAVE_FAILURE_ADVICE = "Check that your phone has free space, then share it again.";

function useNextStepMessage(isDeferred: boolean): string {
  const authStatus = useAuthStatus();
  const isOnline = useIsOnline();
  const { status: notificationStatus = "granted" } = usePermission("notifications");
  const { data: me } = useMe();

  if (authStatus === "signedOut")
    return "It’s saved on this phone. Sign in and we’ll take it from there.";
  if (isDeferred && !isOnline)
    return "It’s saved on this phone, and sends by itself when you’re back online.";
  if (isDeferred) return "It’s saved on this phone. We’ll keep trying to send it.";
  if (authStatus === "onboarding") return "Finish setting up, and you’ll find it in your Inbox.";
  if (notificationStatus !== "granted")
    return "Notifications are off, so check your Inbox to see what we found.";
  if (me?.autoAddShared === false)
    return "Carry on with your day. We’ll tell you when the events are ready to review.";
  return "Carry on with your day. We’ll tell you when the events are on your calendar.";
}

/** Closes by itself once the uploads have ended, unless the user has something to read or do. */
export function ShareConfirmation({ share }: { share: ReceivedShare }) {
  const router = useRouter();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const authStatus = useAuthStatus();
  const { returnToSendingApp } = useDeviceServices();
  const unsentCaptures = useQueuedCaptures().filter(({ id }) =>
    share.captures.some((capture) => capture.id === id),
  );
  const nextStepMessage = useNextStepMessage(unsentCaptures.some(isUploadDeferred));

  const rejection = unsentCaptures.find(({ error }) => error)?.error;
  const skippedCount = share.unsupportedCount + share.failedCount;
  const advice = share.failedCount > 0 ? SAVE_FAILURE_ADVICE : UNSUPPORTED_ADVICE;
  const hasCaptures = share.captures.length > 0;
  const isAccepted = hasCaptures && !rejection;
  const needsSignIn = hasCaptures && authStatus === "signedOut";
  const canAutoClose =
    isFocused &&
    isAccepted &&
    !needsSignIn &&
    skippedCount === 0 &&
    unsentCaptures.every(isUploadDeferred);

  function closeConfirmation() {
    goBack();
    returnToSendingApp();
  }
  const onAutoClose = useEffectEvent(closeConfirmation);

  useEffect(() => {
    if (!canAutoClose) return;
    const timer = setTimeout(() => onAutoClose(), AUTO_CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canAutoClose, share]);

  useEffect(() => {
    playHaptic(isAccepted ? "success" : "error");
    if (isAccepted) AccessibilityInfo.announceForAccessibility("Got it");
  }, [isAccepted, share]);

  return (
    <ScreenFrame
      footer={
        <>
          {needsSignIn ? (
            <ActionButton label="Sign in" onPress={goBack} />
          ) : (
            <ActionButton label="Done" onPress={closeConfirmation} />
          )}
          {hasCaptures && authStatus === "ready" && (
            <ActionButton
              label="View in Inbox"
              variant="text"
              onPress={() => router.dismissTo("/inbox")}
            />
          )}
        </>
      }
      contentClassName="justify-center gap-3"
    >
      <View className="pb-3">
        {isAccepted && (
          <StateMessage
            graphic={
              <RingTile>
                <AppMark size={46} />
              </RingTile>
            }
            title="Got it"
            titleVariant="title"
            message={nextStepMessage}
          />
        )}
        {rejection && (
          <StateMessage
            icon={FileX}
            tone="danger"
            title="Couldn’t send this"
            message={rejection.message}
          />
        )}
        {!hasCaptures && (
          <StateMessage
            icon={FileX}
            tone="warning"
            title={share.failedCount > 0 ? "Couldn’t save this" : "Can’t read this kind of file"}
            message={advice}
          />
        )}
      </View>
      {hasCaptures && (
        <EnterView index={2}>
          <ListGroup>
            {share.captures.map((capture) => (
              <SharedCaptureRow key={capture.id} capture={capture} />
            ))}
          </ListGroup>
        </EnterView>
      )}
      {hasCaptures && skippedCount > 0 && (
        <StatusBanner
          tone="warning"
          icon={TriangleAlert}
          title={`${formatCount(skippedCount, "item was", "items were")} left out`}
          message={advice}
        />
      )}
    </ScreenFrame>
  );
}
