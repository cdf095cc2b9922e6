import { useEffect, useState } from "react";
import { View } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useMe } from "~/hooks/useMe";
import { useUpdateMe } from "~/hooks/useUpdateMe";
import { validateGenericTitle } from "~/utils/work-blocks";
import { WorkBlockControls } from "./WorkBlockControls";
import { WorkPrivacyPreview } from "./WorkPrivacyPreview";

const TITLE_SAVE_DELAY_MS = 1000;

/** Saves each change as it is made. */
export function WorkBlockSettings() {
  const { data: me } = useMe();
  const updateMe = useUpdateMe();
  const isOnline = useIsOnline();
  const [typedTitle, setTypedTitle] = useState<string>();

  const saveTitle = useDebouncedCallback((genericTitle: string) => {
    if (validateGenericTitle(genericTitle)) return;
    updateMe.mutate({ genericTitle }, { onError: () => setTypedTitle(undefined) });
  }, TITLE_SAVE_DELAY_MS);
  // Leaving the screen does not blur the field.
  useEffect(() => () => saveTitle.flush(), [saveTitle]);

  if (!me) return null;
  const values = { ...me, genericTitle: typedTitle ?? me.genericTitle };

  return (
    <View className="gap-3">
      <ErrorBanner title="That wasn’t saved" error={updateMe.error} />
      <WorkBlockControls
        values={values}
        disabled={!isOnline}
        onChange={updateMe.mutate}
        onTitleChange={(genericTitle) => {
          setTypedTitle(genericTitle);
          saveTitle(genericTitle);
        }}
        onTitleBlur={saveTitle.flush}
      />
      {me.workCalendarId !== null && <WorkPrivacyPreview values={values} />}
    </View>
  );
}
