import { useState } from "react";

import { runOAuthFlow, type OAuthOutcome } from "~/auth/oauth-flow";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useConnectDeviceCalendars } from "~/sync/useConnectDeviceCalendars";
import { playHaptic } from "~/theme/haptics";
import { ACCOUNT_OPTIONS, type AccountOptionId } from "~/utils/account-options";

export type ConnectionState =
  OAuthOutcome | { status: "connecting" } | { status: "failed"; error: unknown };

export type AccountConnector = ReturnType<typeof useConnectAccount>;

/** Keeps one state per option, so that a failure stays on its row while the next one connects. */
export function useConnectAccount() {
  const services = useDeviceServices();
  const connectDeviceCalendars = useConnectDeviceCalendars();
  const [states, setStates] = useState<Partial<Record<AccountOptionId, ConnectionState>>>({});

  async function requestAccess(
    optionId: AccountOptionId,
    loginHint?: string,
  ): Promise<OAuthOutcome> {
    const { provider, accountKind } = ACCOUNT_OPTIONS[optionId];
    if (provider !== "device") {
      return runOAuthFlow(services, { provider, accountKind, loginHint, purpose: "connect" });
    }
    const isGranted = await connectDeviceCalendars.mutateAsync();
    return { status: isGranted ? "completed" : "cancelled", adminConsentUrl: null };
  }

  /** Never rejects. `loginHint` is the address of an account to reconnect. */
  async function connectOption(optionId: AccountOptionId, loginHint?: string): Promise<void> {
    const setState = (state: ConnectionState) =>
      setStates((previousStates) => ({ ...previousStates, [optionId]: state }));

    setState({ status: "connecting" });
    try {
      const outcome = await requestAccess(optionId, loginHint);
      if (outcome.status === "completed") playHaptic("success");
      setState(outcome);
    } catch (error) {
      playHaptic("error");
      setState({ status: "failed", error });
    }
  }

  return {
    states,
    isConnecting: Object.values(states).some(({ status }) => status === "connecting"),
    connectOption,
    resetStates: () => setStates({}),
  };
}
