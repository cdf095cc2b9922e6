import { useState } from "react";
import { View } from "react-native";

import { ActionButton } from "~/components/ui/ActionButton";
import { AppText } from "~/components/ui/AppText";
import { useIsNarrow } from "~/hooks/useIsNarrow";
import { useIsOnline } from "~/hooks/useIsOnline";
import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { SignOutSheet } from "./SignOutSheet";

export function AccountActions() {
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  const [openSheet, setOpenSheet] = useState<"signOut" | "delete" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const buttonClassName = isNarrow ? "w-full" : "flex-1";

  return (
    <View className="mt-auto gap-3">
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          label="Sign out"
          variant="secondary"
          onPress={() => setOpenSheet("signOut")}
          className={buttonClassName}
        />
        <ActionButton
          label="Delete account"
          variant="dangerTint"
          disabled={!isOnline}
          onPress={() => setOpenSheet("delete")}
          className={buttonClassName}
        />
      </View>
      <AppText variant="detail" tone="tertiary" className="text-center">
        Photos and recordings are deleted after&nbsp;30&nbsp;days.
      </AppText>
      {openSheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
      {openSheet === "delete" && <DeleteAccountSheet onClose={closeSheet} />}
    </View>
  );
}
