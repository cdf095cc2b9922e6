import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { getErrorMessage } from "~/api/api-error";
import { ActionButton } from "~/components/ui/ActionButton";
import { AppText } from "~/components/ui/AppText";
import { Tile } from "~/components/ui/IconTile";
import { ErrorText } from "~/components/ui/InlineMessage";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { ProviderIcon } from "~/components/ui/ProviderIcon";
import { Spinner } from "~/components/ui/Spinner";
import { StatusBadge } from "~/components/ui/StatusBadge";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useAccounts } from "~/hooks/useAccounts";
import { useAvailableOptionIds } from "~/hooks/useAvailableOptionIds";
import type { AccountConnector } from "~/hooks/useConnectAccount";
import { useIsOnline } from "~/hooks/useIsOnline";
import {
  ACCOUNT_OPTIONS,
  listConnectedAccounts,
  type AccountOptionId,
} from "~/utils/account-options";
import { DEVICE_CALENDAR_NAMES, listCalendars, PROVIDER_NAMES } from "~/utils/accounts";
import { formatCount } from "~/utils/text";
import { AdminConsentNotice } from "./AdminConsentNotice";
import { DeviceCalendarNotice } from "./DeviceCalendarNotice";

interface AccountOptionListProps {
  connector: AccountConnector;
  /** Keeps Connect on options that were connected earlier, for a second account of that kind. */
  canAddAnother?: boolean;
}

export function AccountOptionList(listProps: AccountOptionListProps) {
  const optionIds = useAvailableOptionIds();
  const { states } = listProps.connector;

  return (
    <View className="gap-3">
      {optionIds.map((optionId) => (
        <AdminConsentNotice key={optionId} optionId={optionId} state={states[optionId]} />
      ))}
      <ListGroup>
        {optionIds.map((optionId) => (
          <AccountOptionRow key={optionId} optionId={optionId} {...listProps} />
        ))}
      </ListGroup>

      <DeviceCalendarNotice />
    </View>
  );
}

function AccountOptionRow({
  optionId,
  connector,
  canAddAnother = false,
}: AccountOptionListProps & { optionId: AccountOptionId }) {
  const { platform } = useDeviceServices();
  const isOnline = useIsOnline();
  const connectedAccounts = listConnectedAccounts(useAccounts().data ?? [], optionId);
  const { provider, description } = ACCOUNT_OPTIONS[optionId];
  const name = provider === "device" ? DEVICE_CALENDAR_NAMES[platform] : PROVIDER_NAMES[provider];
  const state = connector.states[optionId];
  const isConnected = canAddAnother ? state?.status === "completed" : connectedAccounts.length > 0;
  const calendarCountText = `${formatCount(listCalendars(connectedAccounts).length, "calendar")} found`;
  // The two Outlook rows differ only in their descriptions.
  const connectedText =
    provider === "microsoft" ? `${description}\n${calendarCountText}` : calendarCountText;
  const actionLabel = state?.status === "failed" ? "Retry" : "Connect";

  function renderAction() {
    if (isConnected) return <StatusBadge label="Connected" tone="brand" icon={Check} />;
    if (state?.status === "connecting") return <ConnectingLabel />;
    return (
      <ActionButton
        label={actionLabel}
        accessibilityLabel={`${actionLabel} ${name}, ${description}`}
        variant="secondary"
        size="compact"
        disabled={!isOnline || connector.isConnecting}
        onPress={() => void connector.connectOption(optionId)}
      />
    );
  }

  return (
    <View className="py-[5px]">
      <ListRow
        title={name}
        subtitle={isConnected && !canAddAnother ? connectedText : description}
        leading={
          <Tile>
            <ProviderIcon provider={provider} />
          </Tile>
        }
        action={renderAction()}
      />
      {state?.status === "failed" && (
        <View className="px-3 pb-2">
          <ErrorText>{getErrorMessage(state.error)}</ErrorText>
        </View>
      )}
    </View>
  );
}

function ConnectingLabel() {
  return (
    <View className="flex-row items-center gap-2">
      <Spinner size={18} />
      <AppText variant="label" weight="regular" tone="secondary" aria-live="polite">
        Connecting
      </AppText>
    </View>
  );
}
