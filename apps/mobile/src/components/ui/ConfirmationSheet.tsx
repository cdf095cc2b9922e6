import { ActionButton } from "./ActionButton";
import { ErrorBanner } from "./ErrorBanner";
import { ModalSheet, type ModalSheetProps } from "./ModalSheet";

interface ConfirmationSheetProps extends Omit<ModalSheetProps, "footer"> {
  confirmLabel: string;
  cancelLabel: string;
  /** The parent closes the sheet when the action has succeeded. */
  onConfirm: () => void;
  confirmVariant?: "danger" | "primary";
  loading?: boolean;
  disabled?: boolean;
  /** The error of the confirmed action. */
  error?: unknown;
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  confirmVariant = "danger",
  loading,
  disabled,
  error,
  ...sheetProps
}: ConfirmationSheetProps) {
  return (
    <ModalSheet
      footer={
        <>
          <ErrorBanner error={error} />
          <ActionButton
            label={confirmLabel}
            variant={confirmVariant}
            loading={loading}
            disabled={disabled}
            onPress={onConfirm}
          />
          <ActionButton label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
        </>
      }
      {...sheetProps}
    />
  );
}
