import { clsx } from "clsx";
import { View } from "react-native";

import { AppPressable } from "~/components/ui/AppPressable";
import { AppText } from "~/components/ui/AppText";
import { SwitchIndicator } from "~/components/ui/ToggleSwitch";
import { useIsNarrow } from "~/hooks/useIsNarrow";
import { usePartnerName } from "~/hooks/usePartnerName";
import type { DraftControlProps } from "./DraftEditor";

/** Renders nothing for a user with neither a work calendar nor a partner. */
export function DraftSwitches({ draft, onChange }: DraftControlProps) {
  const partnerName = usePartnerName();
  const isStacked = useIsNarrow();
  if (draft.blockAtWork === null && draft.shareWithPartner === null) return null;

  return (
    <View className={clsx("gap-px bg-subtle pt-px", !isStacked && "flex-row")}>
      {draft.blockAtWork !== null && (
        <SwitchCell
          label="Block at work"
          checked={draft.blockAtWork}
          isStacked={isStacked}
          onChange={(blockAtWork) => onChange({ blockAtWork })}
        />
      )}
      {draft.shareWithPartner !== null && (
        <SwitchCell
          label={`Send to ${partnerName}`}
          checked={draft.shareWithPartner}
          isStacked={isStacked}
          onChange={(shareWithPartner) => onChange({ shareWithPartner })}
        />
      )}
    </View>
  );
}

interface SwitchCellProps {
  label: string;
  checked: boolean;
  isStacked: boolean;
  onChange: (checked: boolean) => void;
}

function SwitchCell({ label, checked, isStacked, onChange }: SwitchCellProps) {
  return (
    <View className={clsx("bg-panel", !isStacked && "flex-1")}>
      <AppPressable
        role="switch"
        aria-checked={checked}
        feedback="fade"
        haptic="selection"
        onPress={() => onChange(!checked)}
        className="min-h-[50px] grow flex-row items-center gap-2 px-4 py-1"
      >
        <AppText variant="label" numberOfLines={2} className="flex-1">
          {label}
        </AppText>
        <SwitchIndicator checked={checked} />
      </AppPressable>
    </View>
  );
}
