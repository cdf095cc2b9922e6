import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";

import { SAMPLE_RATE_HZ } from "../audio";

const BASE_TIMEOUT_MS = 4000;
const TIMEOUT_PER_RECORDED_MS = 0.1;

/**
 * The library drops `requiresOnDeviceRecognition` and uses the network if iOS has no model for the
 * language, or before Android 13. On iOS, `supportsOnDeviceRecognition` covers the phone's own
 * language only, so no other one is requested.
 */
async function findOnDeviceLanguage(): Promise<string | null> {
  const [{ languageTag, languageCode }] = getLocales();
  if (languageCode !== "en" || !recognizer.supportsOnDeviceRecognition()) return null;
  const { installedLocales } = await recognizer.getSupportedLocales({});
  return installedLocales.includes(languageTag) ? languageTag : null;
}

/** Resolves to null after an error or a timeout, because a partial transcript would lose events. */
function recognizeFile(uri: string, lang: string, timeoutMs: number) {
  return new Promise<string | null>((resolve) => {
    const segments: string[] = [];
    const subscriptions = [
      recognizer.addListener("result", ({ isFinal, results: [result] }) => {
        if (isFinal && result) segments.push(result.transcript.trim());
      }),
      recognizer.addListener("error", () => finish(null)),
      recognizer.addListener("end", () => finish(segments.join(" ").trim() || null)),
    ];
    const timer = setTimeout(() => {
      finish(null);
      recognizer.abort();
    }, timeoutMs);

    function finish(transcript: string | null) {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(transcript);
    }

    recognizer.start({
      lang,
      requiresOnDeviceRecognition: true,
      addsPunctuation: true,
      audioSource: { uri, audioChannels: 1, sampleRate: SAMPLE_RATE_HZ },
    });
  });
}

export async function transcribeRecording(uri: string, durationMs: number): Promise<string | null> {
  try {
    // Android answers the language query through a service, which may never reply.
    const timeout = new Promise<null>((resolve) => setTimeout(resolve, BASE_TIMEOUT_MS, null));
    const lang = await Promise.race([findOnDeviceLanguage(), timeout]);
    if (lang === null) return null;
    const timeoutMs = BASE_TIMEOUT_MS + durationMs * TIMEOUT_PER_RECORDED_MS;
    return await recognizeFile(uri, lang, timeoutMs);
  } catch {
    // The server transcribes a recording that arrives without a transcript.
    return null;
  }
}
