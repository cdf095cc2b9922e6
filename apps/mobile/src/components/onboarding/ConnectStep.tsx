import { useRouter } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { View } from "react-native";

import { AccountOptionList } from "~/components/calendars/AccountOptionList";
import { ActionButton } from "~/components/ui/ActionButton";
import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { useAccounts } from "~/hooks/useAccounts";
import { useAvailableOptionIds } from "~/hooks/useAvailableOptionIds";
import { useConnectAccount } from "~/hooks/useConnectAccount";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useSignOut } from "~/hooks/useSignOut";
import { listConnectedAccounts } from "~/utils/account-options";
import { formatCount } from "~/utils/text";
import { OnboardingFrame } from "./OnboardingFrame";

export function ConnectStep() {
  const router = useRouter();
  const isOnline = useIsOnline();
  const accountsQuery = useAccounts();
  const connector = useConnectAccount();
  const signOut = useSignOut();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  const accounts = accountsQuery.data ?? [];
  const accountCount = accounts.filter(({ calendars }) => calendars.length > 0).length;
  const remainingOptionIds = useAvailableOptionIds().filter(
    (optionId) => listConnectedAccounts(accounts, optionId).length === 0,
  );

  const offersConnectAll =
    accountCount === 0 || remainingOptionIds.some((optionId) => !connector.states[optionId]);

  async function connectRemainingOptions() {
    for (const optionId of remainingOptionIds) await connector.connectOption(optionId);
  }

  return (
    <OnboardingFrame
      stepNumber={1}
      title={"Connect your\ncalendars"}
      description="Every new event is checked against all of them. One is enough to start."
      onBack={() => setIsSignOutOpen(true)}
      footer={
        <>
          {offersConnectAll && (
            <ActionButton
              label="Connect all"
              variant={accountCount === 0 ? "primary" : "secondary"}
              disabled={!isOnline || connector.isConnecting}
              onPress={() => void connectRemainingOptions()}
            />
          )}
          <ActionButton
            label={
              accountCount === 0
                ? "Continue"
                : `Continue with ${formatCount(accountCount, "account")}`
            }
            variant={accountCount === 0 ? "secondary" : "primary"}
            disabled={accountCount === 0 || connector.isConnecting}
            onPress={() => router.push("/onboarding/default-calendar")}
          />
        </>
      }
    >
      <View className="gap-3.5">
        <QueryStatusBanner query={accountsQuery} subject="your calendars" />
        <AccountOptionList connector={connector} />
        <InlineMessage icon={Lock} className="px-1">
          You can disconnect a calendar at any time.
        </InlineMessage>
      </View>
      <ConfirmationSheet
        isOpen={isSignOutOpen}
        title="Back to sign-in?"
        subtitle="Anything you’ve connected stays with this account."
        confirmLabel="Sign out"
        confirmVariant="primary"
        cancelLabel="Keep setting up"
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsSignOutOpen(false)}
      />
    </OnboardingFrame>
  );
}
