import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";

import { METER_INTERVAL_MS, normalizeDecibels, SAMPLE_RATE_HZ } from "../audio";
import { MAX_RECORDING_MS, type Recorder, type Recording } from "../device-services";

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: SAMPLE_RATE_HZ,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

export function useRecorder(onFinish: (recording: Recording) => void): Recorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [isRecording, setIsRecording] = useState(false);
  const [meter, setMeter] = useState({ durationMs: 0, level: 0 });
  // The user, the timer and the system can each stop the recording before the next render.
  const isStoppedRef = useRef(true);
  // An automatic screen lock would interrupt the recording.
  useKeepAwake();

  async function start() {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // Passing the options makes iOS record to a new file instead of overwriting the previous one.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
    isStoppedRef.current = false;
    setMeter({ durationMs: 0, level: 0 });
    setIsRecording(true);
  }

  async function stop(stopReason: Recording["stopReason"]) {
    if (isStoppedRef.current) return;
    isStoppedRef.current = true;
    setIsRecording(false);
    const { durationMillis, url } = recorder.getStatus();
    await recorder.stop();
    // While recording is allowed, iOS plays audio through the earpiece.
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    if (url === null) return;
    const file = { uri: url, name: "voice-note.m4a", mimeType: "audio/mp4" };
    onFinish({ file, durationMs: durationMillis, stopReason });
  }

  const pollStatus = useEffectEvent(() => {
    if (isStoppedRef.current) return;
    const status = recorder.getStatus();
    setMeter({
      durationMs: Math.min(status.durationMillis, MAX_RECORDING_MS),
      level: normalizeDecibels(status.metering ?? -Infinity),
    });
    // expo-audio pauses for a phone call and emits no event.
    if (!status.isRecording) void stop("interruption");
    else if (status.durationMillis >= MAX_RECORDING_MS) void stop("durationLimit");
  });

  const stopInBackground = useEffectEvent((appState: string) => {
    if (appState === "background") void stop("interruption");
  });

  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => pollStatus(), METER_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", (state) => stopInBackground(state));
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isRecording]);

  return { ...meter, isRecording, start, stop: () => stop("user") };
}
