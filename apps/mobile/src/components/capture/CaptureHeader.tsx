import { useIsFocused } from "expo-router";
import { useState } from "react";

import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { StackHeader } from "~/components/ui/StackHeader";
import { useGoBack } from "~/hooks/useGoBack";
import { useHardwareBack } from "~/hooks/useHardwareBack";

interface CaptureHeaderProps {
  title: string;
  /** What closing would discard, if anything. */
  unsavedInput?: "text" | "recording";
  onDiscard?: () => void;
}

function HardwareBackListener({ onBack }: { onBack: () => void }) {
  useHardwareBack(onBack);
  return null;
}

/** Asks before Close or Android's back action discards `unsavedInput`. */
export function CaptureHeader({ title, unsavedInput, onDiscard }: CaptureHeaderProps) {
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const [isConfirming, setIsConfirming] = useState(false);
  const askToDiscard = () => setIsConfirming(true);

  function discardInput() {
    setIsConfirming(false);
    onDiscard?.();
    goBack();
  }

  return (
    <>
      <StackHeader title={title} leading="close" onBack={unsavedInput ? askToDiscard : goBack} />
      {unsavedInput && isFocused && <HardwareBackListener onBack={askToDiscard} />}
      {unsavedInput && isConfirming && (
        <ConfirmationSheet
          title={`Discard this ${unsavedInput}?`}
          subtitle="Nothing from it is on your calendar yet."
          confirmLabel={`Discard ${unsavedInput}`}
          cancelLabel={unsavedInput === "text" ? "Keep editing" : "Keep recording"}
          onConfirm={discardInput}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
