import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import { previewText } from "~/api/generated";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { countCharacters } from "~/utils/text";
import { MAX_TYPED_TEXT_LENGTH } from "~/utils/typed-text";
import { useIsOnline } from "./useIsOnline";

const DEBOUNCE_MS = 300;

/** Keeps the last preview while the next one loads. `preview.text` is the text that it describes. */
export function useTextPreview(text: string) {
  const { locale } = useDeviceServices().getLocaleSettings();
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const isOnline = useIsOnline();

  const { data, isError } = useQuery({
    queryKey: ["textPreview", debouncedText, locale],
    queryFn: async ({ signal }) => {
      if (debouncedText.trim() === "") return null;
      const response = await previewText({ body: { text: debouncedText, locale }, signal });
      return { ...response.data, text: debouncedText };
    },
    enabled: countCharacters(debouncedText) <= MAX_TYPED_TEXT_LENGTH,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });

  return { preview: isOnline && text.trim() !== "" ? (data ?? null) : null, isError };
}
