import { useMutation } from "@tanstack/react-query";
import MicOff from "lucide-react-native/icons/mic-off";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "~/components/ui/AppText";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StatusBadge } from "~/components/ui/StatusBadge";
import { StatusBanner } from "~/components/ui/StatusBanner";
import { MAX_RECORDING_MS, type Recorder, type Recording } from "~/device/device-services";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { usePermission } from "~/device/usePermission";
import { formatTimer } from "~/utils/durations";
import { CaptureHeader } from "./CaptureHeader";
import { LevelMeter } from "./LevelMeter";
import { RecordButton } from "./RecordButton";

const METER_HEIGHT_RATIO = 0.16;

/** Collects one level for each `durationMs` that the recorder reports. */
function useLevelHistory({ durationMs, level }: Recorder): number[] {
  const [history, setHistory] = useState({ durationMs, levels: [] as number[] });
  if (history.durationMs !== durationMs) {
    setHistory({ durationMs, levels: [...history.levels, level] });
  }
  return history.levels;
}

export function VoiceRecorderScreen({ onFinish }: { onFinish: (recording: Recording) => void }) {
  const { useRecorder } = useDeviceServices();
  const recorder = useRecorder(onFinish);
  const levels = useLevelHistory(recorder);
  const permission = usePermission("microphone");
  const windowHeight = useWindowDimensions().height;
  const { isRecording, durationMs } = recorder;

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
      <View className="grow items-center justify-evenly">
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
        <LevelMeter levels={levels} height={windowHeight * METER_HEIGHT_RATIO} />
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
