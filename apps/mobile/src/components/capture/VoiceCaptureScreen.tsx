import CirclePause from "lucide-react-native/icons/circle-pause";
import Mic from "lucide-react-native/icons/mic";
import { useState } from "react";

import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StatusBanner } from "~/components/ui/StatusBanner";
import type { Recording } from "~/device/device-services";
import { usePermission } from "~/device/usePermission";
import { useSubmitCapture } from "~/hooks/useSubmitCapture";
import { CaptureHeader } from "./CaptureHeader";
import { CaptureProgressScreen } from "./CaptureProgressScreen";
import { MicrophoneDeniedScreen } from "./MicrophoneDeniedScreen";
import { RecordingPreview } from "./RecordingPreview";
import { SaveErrorBanner } from "./SaveErrorBanner";
import { VoiceRecorderScreen } from "./VoiceRecorderScreen";

const STOP_TITLES = {
  durationLimit: "That’s the 2-minute limit",
  interruption: "Your recording was interrupted",
};

export function VoiceCaptureScreen() {
  const { status: permissionStatus } = usePermission("microphone");
  const submission = useSubmitCapture();
  const [levels, setLevels] = useState<number[]>([]);

  function submitRecording(recording: Recording, recordedLevels: number[]) {
    setLevels(recordedLevels);
    submission.mutate({ source: "voice", recording });
  }

  if (submission.variables?.source !== "voice") {
    if (permissionStatus === "denied") return <MicrophoneDeniedScreen />;
    return <VoiceRecorderScreen onFinish={submitRecording} />;
  }

  const { recording } = submission.variables;
  const preview = <RecordingPreview durationMs={recording.durationMs} levels={levels} />;
  if (!submission.isSuccess) {
    return (
      <ScreenFrame
        header={<CaptureHeader title="Voice" unsavedInput="recording" />}
        contentClassName="gap-3"
      >
        {submission.isError && (
          <SaveErrorBanner onRetry={() => submitRecording(recording, levels)} />
        )}
        {preview}
      </ScreenFrame>
    );
  }

  return (
    <CaptureProgressScreen
      title="Voice"
      captureId={submission.data}
      source="voice"
      restart={{ label: "Retake", icon: Mic, onPress: submission.reset }}
      notice={
        recording.stopReason !== "user" && (
          <StatusBanner
            tone="warning"
            icon={CirclePause}
            title={STOP_TITLES[recording.stopReason]}
            message="We kept everything you said until then."
          />
        )
      }
      renderPreview={() => preview}
    />
  );
}
