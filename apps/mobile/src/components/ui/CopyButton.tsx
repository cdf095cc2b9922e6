import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import { useDeviceServices } from "~/device/DeviceServicesContext";
import { playHaptic } from "~/theme/haptics";
import { ActionButton } from "./ActionButton";

const COPIED_LABEL_DURATION_MS = 2000;

interface CopyButtonProps {
  /** Undefined disables the button. */
  text: string | undefined;
  label?: string;
  className?: string;
}

export function CopyButton({ text, label = "Copy", className }: CopyButtonProps) {
  const { clipboard } = useDeviceServices();
  const [isCopied, setIsCopied] = useState(false);
  const scheduleLabelReset = useDebouncedCallback(
    () => setIsCopied(false),
    COPIED_LABEL_DURATION_MS,
  );

  async function copyText() {
    if (text === undefined) return;
    await clipboard.setText(text);
    playHaptic("selection");
    AccessibilityInfo.announceForAccessibility("Copied");
    setIsCopied(true);
    scheduleLabelReset();
  }

  return (
    <ActionButton
      label={isCopied ? "Copied" : label}
      icon={isCopied ? Check : Copy}
      variant="secondary"
      disabled={text === undefined}
      onPress={() => void copyText()}
      className={className}
    />
  );
}
