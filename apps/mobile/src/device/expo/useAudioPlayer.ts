import * as Audio from "expo-audio";

import type { AudioPlayer, MediaSource } from "../device-services";

const UPDATE_INTERVAL_MS = 100;

export function useAudioPlayer(source: MediaSource): AudioPlayer {
  const player = Audio.useAudioPlayer(source, { updateInterval: UPDATE_INTERVAL_MS });
  const status = Audio.useAudioPlayerStatus(player);
  const positionMs = status.currentTime * 1000;
  const durationMs = status.isLoaded ? status.duration * 1000 : 0;

  async function play() {
    await Audio.setAudioModeAsync({ playsInSilentMode: true });
    // The player stays at the end after playback.
    if (durationMs > 0 && durationMs - positionMs < UPDATE_INTERVAL_MS) await player.seekTo(0);
    player.play();
  }

  return {
    isPlaying: status.playing,
    positionMs,
    durationMs,
    play: () => void play(),
    pause: () => player.pause(),
  };
}
