import { useRouter } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AdminConsentSheet } from "~/components/calendars/AdminConsentSheet";
import { ActionButton } from "~/components/ui/ActionButton";
import { AppMark, Wordmark } from "~/components/ui/AppMark";
import { AppText, TextSpan } from "~/components/ui/AppText";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { ProviderIcon } from "~/components/ui/ProviderIcon";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StatusBanner } from "~/components/ui/StatusBanner";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useProviderSignIn } from "~/hooks/useProviderSignIn";
import { useSessionStore } from "~/stores/session-store";
import { EventsIllustration, SourcesIllustration } from "./SignInIllustration";

// Safe-area heights below which an illustration would push the buttons off the screen.
const MIN_HEIGHT_FOR_EVENTS = 600;
const MIN_HEIGHT_FOR_SOURCES = 740;
const BANNER_HEIGHT = 72;

const PROVIDER_BUTTONS = [
  { provider: "google", label: "Continue with Google", variant: "light" },
  { provider: "microsoft", label: "Continue with Microsoft", variant: "secondary" },
] as const;

export function SignInScreen() {
  const router = useRouter();
  const isOnline = useIsOnline();
  const signIn = useProviderSignIn();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const insets = useSafeAreaInsets();
  const bannerHeight = !isOnline || signIn.isError || hasExpired ? BANNER_HEIGHT : 0;
  const availableHeight = useWindowDimensions().height - insets.top - insets.bottom - bannerHeight;

  return (
    <ScreenFrame>
      <View className="h-target flex-row items-center gap-2.5 px-2">
        <AppMark size={26} />
        <Wordmark variant="heading" />
      </View>

      <View aria-hidden className="grow justify-center px-1 py-2">
        {availableHeight >= MIN_HEIGHT_FOR_SOURCES && <SourcesIllustration />}
        {availableHeight >= MIN_HEIGHT_FOR_EVENTS && <EventsIllustration />}
      </View>

      <View className="gap-3 px-1 pb-6 pt-2">
        <AppText role="heading" variant="display">
          Every plan,{"\n"}
          <TextSpan tone="brand">on the calendar.</TextSpan>
        </AppText>
        <AppText tone="secondary">
          Snap it, say it or share it. Daycatch finds the dates and checks that you’re free.
        </AppText>
      </View>

      <View className="-mb-4 gap-2">
        <OfflineBanner detail="Connect to sign in" />
        {isOnline && <ErrorBanner error={signIn.error} />}
        {isOnline && !signIn.isError && hasExpired && (
          <StatusBanner
            icon={LogOut}
            title="You’ve been signed out"
            message="Sign in again to carry on."
          />
        )}
        {PROVIDER_BUTTONS.map(({ provider, label, variant }) => {
          const isLoading = signIn.isPending && signIn.variables === provider;
          return (
            <ActionButton
              key={provider}
              label={label}
              variant={variant}
              leading={<ProviderIcon provider={provider} />}
              loading={isLoading}
              disabled={!isOnline || (signIn.isPending && !isLoading)}
              onPress={() => signIn.mutate(provider)}
            />
          );
        })}
        <ActionButton
          label="Continue with email"
          variant="secondary"
          icon={Mail}
          disabled={!isOnline || signIn.isPending}
          onPress={() => router.push("/sign-in/email")}
        />
        <AppText variant="detail" tone="tertiary" className="pt-1.5 text-center">
          New here? Any of these creates your account.
        </AppText>
      </View>

      {signIn.data?.status === "adminConsentRequired" && (
        <AdminConsentSheet adminConsentUrl={signIn.data.adminConsentUrl} onClose={signIn.reset} />
      )}
    </ScreenFrame>
  );
}
