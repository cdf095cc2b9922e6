import { ActionButton } from "~/components/ui/ActionButton";
import { ErrorBanner } from "~/components/ui/ErrorBanner";

interface EditorFooterProps {
  label?: string;
  onPress: () => void;
  disabled?: boolean;
  isSaving?: boolean;
  error?: unknown;
}

export function EditorFooter({
  label = "Done",
  isSaving,
  error,
  ...buttonProps
}: EditorFooterProps) {
  return (
    <>
      <ErrorBanner error={error} title="Couldn’t save that" />
      <ActionButton label={label} loading={isSaving} {...buttonProps} />
    </>
  );
}
