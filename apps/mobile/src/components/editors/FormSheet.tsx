import { useState } from "react";

import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { ModalSheet, type ModalSheetProps } from "~/components/ui/ModalSheet";

interface FormSheetProps extends Omit<ModalSheetProps, "isOpen" | "isDismissible"> {
  isDirty: boolean;
}

/** A sheet that asks before it discards typed text. */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ModalSheet
        // A share or a notification dismisses every sheet, so Keep editing must present it again.
        isOpen={!isConfirming}
        isDismissible={!isDirty}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
        {...sheetProps}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Discard your changes?"
        subtitle="What you typed isn’t saved yet."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
