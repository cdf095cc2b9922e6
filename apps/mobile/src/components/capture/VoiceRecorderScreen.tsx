import { useMutation } from "@tanstack/react-query";
import MicOff from "lucide-react-native/icons/mic-off";
import { useState } from "react";
import { View } from "react-native";

import { AppText } from "~/components/ui/AppText";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StatusBadge } from "~/components/ui/StatusBadge";
import { StatusBanner } from "~/components/ui/StatusBanner";
import { MAX_RECORDING_MS, type Recording } from "~/device/device-services";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { usePermission } from "~/device/usePermission";
import { formatTimer } from "~/utils/durations";
import { CaptureHeader } from "./CaptureHeader";
import { LevelMeter } from "./LevelMeter";
import { RecordButton } from "./RecordButton";

interface VoiceRecorderScreenProps {
  onFinish: (recording: Recording, levels: number[]) => void;
}

export function VoiceRecorderScreen({ onFinish }: VoiceRecorderScreenProps) {
  const { useRecorder } = useDeviceServices();
  const permission = usePermission("microphone");
  const [history, setHistory] = useState({ durationMs: 0, levels: [] as number[] });
  const recorder = useRecorder((recording) => onFinish(recording, history.levels));
  const { isRecording, durationMs, level } = recorder;

  // Each new `durationMs` adds a level, so that silence also advances the meter.
  if (history.durationMs !== durationMs) {
    setHistory({ durationMs, levels: [...history.levels, level] });
  }

  const {
    mutate: toggleRecording,
    isPending,
    isError,
  } = useMutation({
    mutationFn: async () => {
      if (isRecording) await recorder.stop();
      else if ((await permission.request()) === "granted") await recorder.start();
    },
  });

  return (
    <ScreenFrame
      header={<CaptureHeader title="Voice" unsavedInput={isRecording ? "recording" : undefined} />}
      contentClassName="gap-2"
    >
      <OfflineBanner detail="We’ll listen when you’re back online" />
      {isError && (
        <StatusBanner
          tone="danger"
          icon={MicOff}
          title="Couldn’t use the microphone"
          message="A call or another app may be using it. Try again in a moment."
        />
      )}
      <View className="grow items-center justify-evenly gap-3">
        <View className="items-center gap-1">
          {isRecording ? (
            <StatusBadge label="Recording" tone="danger" dot />
          ) : (
            <StatusBadge label="Ready when you are" />
          )}
          <AppText
            role="timer"
            variant="timer"
            tone={isRecording ? "primary" : "tertiary"}
            tabular
            className="pt-1"
          >
            {formatTimer(durationMs)}
          </AppText>
          <AppText tone="secondary" tabular>
            of {formatTimer(MAX_RECORDING_MS)}
          </AppText>
        </View>
        <LevelMeter levels={history.levels} />
        <View className="max-w-[320px] gap-1">
          <AppText variant="label" tone="tertiary" className="text-center">
            Try something like
          </AppText>
          <AppText tone="secondary" className="text-center">
            “Piano every Wednesday at 4, and remind me an hour before.”
          </AppText>
        </View>
        <RecordButton
          isRecording={isRecording}
          progress={durationMs / MAX_RECORDING_MS}
          disabled={isPending}
          onPress={() => toggleRecording()}
        />
      </View>
    </ScreenFrame>
  );
}
