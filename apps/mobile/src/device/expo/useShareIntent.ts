import { useShareIntent as useNativeShareIntent } from "expo-share-intent";

import type { SharedContent, ShareIntent } from "../device-services";

// By default the library discards the content when the app becomes inactive.
const OPTIONS = { resetOnBackground: false };

export function useShareIntent(): ShareIntent {
  const { hasShareIntent, shareIntent, resetShareIntent, error } = useNativeShareIntent(OPTIONS);

  const content: SharedContent = {
    text: shareIntent.text ?? null,
    title: shareIntent.meta?.title ?? null,
    // The library types fileName and mimeType as strings, but sets them to null when unknown.
    files: (shareIntent.files ?? []).map(({ path, fileName, mimeType }) => ({
      uri: path,
      name: fileName || "file",
      mimeType: mimeType || "application/octet-stream",
    })),
  };

  // After an error `content` is empty, which the app reports as unsupported.
  return { content: hasShareIntent || error ? content : null, clear: () => resetShareIntent() };
}
