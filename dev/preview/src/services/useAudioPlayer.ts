import { useEffect, useRef, useState } from "react";

import type { AudioPlayer, MediaSource } from "~/device/device-services";
import { readBlob } from "./files";

const STATUS_EVENTS = ["play", "pause", "ended", "timeupdate"];

/** MediaRecorder writes no duration into a WebM file, so it is measured by decoding. */
async function measureDurationMs(blob: Blob): Promise<number> {
  const audioContext = new OfflineAudioContext({ length: 1, sampleRate: 8000 });
  const buffer = await audioContext.decodeAudioData(await blob.arrayBuffer());
  return buffer.duration * 1000;
}

export function useAudioPlayer({ uri, headers }: MediaSource): AudioPlayer {
  const audioRef = useRef<HTMLAudioElement>(null);
  const [status, setStatus] = useState({ isPlaying: false, positionMs: 0 });
  const [durationMs, setDurationMs] = useState(0);
  const authorization = new Headers(headers).get("Authorization");

  useEffect(() => {
    const audio = new Audio();
    audioRef.current = audio;
    for (const eventName of STATUS_EVENTS) {
      audio.addEventListener(eventName, () =>
        setStatus({ isPlaying: !audio.paused, positionMs: audio.currentTime * 1000 }),
      );
    }
    // An audio element cannot send the Authorization header, so the file is fetched first.
    readBlob(uri, authorization ? { authorization } : undefined)
      .then(async (blob) => {
        audio.src = URL.createObjectURL(blob);
        setDurationMs(await measureDurationMs(blob));
      })
      .catch(() => setDurationMs(0));

    return () => {
      audio.pause();
      URL.revokeObjectURL(audio.src);
    };
  }, [uri, authorization]);

  return {
    ...status,
    durationMs,
    // play() rejects when a pause interrupts it or the file did not load.
    play: () => void audioRef.current?.play().catch(() => undefined),
    pause: () => audioRef.current?.pause(),
  };
}
