import type { AccountResponse } from "~/api/generated";
import { ActionButton, type ActionButtonProps } from "~/components/ui/ActionButton";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { useConnectAccount } from "~/hooks/useConnectAccount";
import { useIsOnline } from "~/hooks/useIsOnline";
import { getAccountOptionId } from "~/utils/account-options";
import { AdminConsentNotice, mayNeedAdminConsent } from "./AdminConsentNotice";

interface ReconnectButtonProps extends Pick<ActionButtonProps, "variant" | "size" | "icon"> {
  account: AccountResponse;
}

export function ReconnectButton({ account, ...buttonProps }: ReconnectButtonProps) {
  const isOnline = useIsOnline();
  const { states, isConnecting, connectOption, resetStates } = useConnectAccount();
  const optionId = getAccountOptionId(account);
  const state = states[optionId];
  const error = state?.status === "failed" ? state.error : undefined;
  const reconnectAccount = () => void connectOption(optionId, account.accountLabel);

  return (
    <>
      <ActionButton
        label="Reconnect"
        accessibilityLabel={`Reconnect ${account.accountLabel}`}
        variant="secondary"
        size="compact"
        loading={isConnecting}
        disabled={!isOnline}
        onPress={reconnectAccount}
        {...buttonProps}
      />
      <ModalSheet
        isOpen={error !== undefined || mayNeedAdminConsent(optionId, state)}
        title="Not reconnected yet"
        subtitle={account.accountLabel}
        onClose={resetStates}
        footer={<ActionButton label="Try again" onPress={reconnectAccount} />}
      >
        <ErrorBanner error={error} />
        <AdminConsentNotice optionId={optionId} state={state} />
      </ModalSheet>
    </>
  );
}
