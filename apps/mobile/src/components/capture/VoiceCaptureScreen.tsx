import AudioLines from "lucide-react-native/icons/audio-lines";
import CirclePause from "lucide-react-native/icons/circle-pause";
import Mic from "lucide-react-native/icons/mic";

import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StateMessage } from "~/components/ui/StateMessage";
import { StatusBanner } from "~/components/ui/StatusBanner";
import type { Recording } from "~/device/device-services";
import { usePermission } from "~/device/usePermission";
import { useSubmitCapture } from "~/hooks/useSubmitCapture";
import { formatTimer } from "~/utils/durations";
import { CaptureHeader } from "./CaptureHeader";
import { CaptureProgressScreen } from "./CaptureProgressScreen";
import { MicrophoneDeniedScreen } from "./MicrophoneDeniedScreen";
import { SaveErrorBanner } from "./SaveErrorBanner";
import { VoiceRecorderScreen } from "./VoiceRecorderScreen";

const STOP_TITLES = {
  durationLimit: "That’s the 2-minute limit",
  interruption: "Your recording was interrupted",
};

function RecordingSummary({ recording }: { recording: Recording }) {
  return (
    <StateMessage icon={AudioLines} title={`Voice note, ${formatTimer(recording.durationMs)}`} />
  );
}

export function VoiceCaptureScreen() {
  const { status: permissionStatus } = usePermission("microphone");
  const submission = useSubmitCapture();
  const submitRecording = (recording: Recording) =>
    submission.mutate({ source: "voice", recording });

  if (submission.variables?.source !== "voice") {
    if (permissionStatus === "denied") return <MicrophoneDeniedScreen />;
    return <VoiceRecorderScreen onFinish={submitRecording} />;
  }

  const { recording } = submission.variables;
  if (!submission.isSuccess) {
    return (
      <ScreenFrame header={<CaptureHeader title="Voice" unsavedInput="recording" />}>
        {submission.isError && <SaveErrorBanner onRetry={() => submitRecording(recording)} />}
        <RecordingSummary recording={recording} />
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
      renderPreview={() => <RecordingSummary recording={recording} />}
    />
  );
}
