import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";

import type { AccountResponse } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { useAccountDescription } from "~/hooks/useAccountDescription";
import { getProviderName, needsReconnect } from "~/utils/accounts";
import { ReconnectButton } from "./ReconnectButton";

interface AccountMenuSheetProps {
  account: AccountResponse;
  onRemove: () => void;
  onClose: () => void;
}

export function AccountMenuSheet({ account, onRemove, onClose }: AccountMenuSheetProps) {
  const description = useAccountDescription(account);

  return (
    <ModalSheet
      title={getProviderName(account)}
      subtitle={account.status === "active" ? `${description} · Connected` : description}
      onClose={onClose}
      footer={
        <>
          <OfflineBanner />
          {account.provider !== "device" && (
            <ReconnectButton
              account={account}
              size="regular"
              icon={RefreshCw}
              variant={needsReconnect(account) ? "warning" : "secondary"}
            />
          )}
          <ActionButton
            label="Remove account"
            variant="dangerTint"
            icon={Trash}
            onPress={onRemove}
          />
        </>
      }
    />
  );
}
