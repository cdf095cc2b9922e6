import { useEffect, useEffectEvent, useState } from "react";

import { METER_INTERVAL_MS, normalizeDecibels } from "~/device/audio";
import { MAX_RECORDING_MS, type Recorder, type Recording } from "~/device/device-services";
import { createLocalFile } from "./files";

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return normalizeDecibels(10 * Math.log10(meanSquare));
}

function getStopReason(stream: MediaStream, durationMs: number): Recording["stopReason"] {
  if (!stream.active) return "interruption";
  return durationMs >= MAX_RECORDING_MS ? "durationLimit" : "user";
}

export function useRecorder(onFinish: (recording: Recording) => void): Recorder {
  const [mediaRecorder, setMediaRecorder] = useState<MediaRecorder | null>(null);
  const [meter, setMeter] = useState({ durationMs: 0, level: 0 });
  const finishRecording = useEffectEvent(onFinish);

  useEffect(() => {
    if (mediaRecorder === null) return;
    const { stream } = mediaRecorder;
    const startTime = Date.now();
    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);

    const timer = setInterval(() => {
      const durationMs = Math.min(Date.now() - startTime, MAX_RECORDING_MS);
      setMeter({ durationMs, level: measureLevel(analyser) });
      if (durationMs === MAX_RECORDING_MS) mediaRecorder.stop();
    }, METER_INTERVAL_MS);

    const handleData = ({ data }: BlobEvent) => {
      const durationMs = Date.now() - startTime;
      const stopReason = getStopReason(stream, durationMs);
      setMediaRecorder(null);
      finishRecording({ file: createLocalFile(data, "voice-note.webm"), durationMs, stopReason });
    };
    mediaRecorder.addEventListener("dataavailable", handleData);
    mediaRecorder.start();

    return () => {
      clearInterval(timer);
      mediaRecorder.removeEventListener("dataavailable", handleData);
      stream.getTracks().forEach((track) => track.stop());
      void audioContext.close();
    };
  }, [mediaRecorder]);

  return {
    ...meter,
    isRecording: mediaRecorder !== null,
    start: async () => {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      setMeter({ durationMs: 0, level: 0 });
      setMediaRecorder(new MediaRecorder(stream));
    },
    stop: () => Promise.resolve(mediaRecorder?.stop()),
  };
}
