import BellRing from "lucide-react-native/icons/bell-ring";
import { useWindowDimensions, View } from "react-native";

import { ActionButton } from "~/components/ui/ActionButton";
import { AppMark } from "~/components/ui/AppMark";
import { AppText } from "~/components/ui/AppText";
import { DottedRings, RingTile } from "~/components/ui/DottedRings";
import { EnterView } from "~/components/ui/EnterView";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { Icon } from "~/components/ui/Icon";
import { Tile } from "~/components/ui/IconTile";
import { Card } from "~/components/ui/ListGroup";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { useFinishOnboarding } from "~/hooks/useFinishOnboarding";
import { useIsOnline } from "~/hooks/useIsOnline";
import { colors } from "~/theme/tokens";
import { OnboardingFrame } from "./OnboardingFrame";

const MIN_HEIGHT_FOR_ICON = 800;

const EXAMPLE_NOTIFICATIONS = [
  { title: "3 events added", body: "From Oakfield School newsletter", age: "now" },
  { title: "2 events need a look", body: "One overlaps Budget review", age: "1h" },
];
const CHOICES = [
  { label: "Turn on notifications", variant: "primary", requestNotifications: true },
  { label: "Not now", variant: "text", requestNotifications: false },
] as const;

export function NotificationsStep() {
  const isOnline = useIsOnline();
  const finishOnboarding = useFinishOnboarding();
  const { height } = useWindowDimensions();

  return (
    <OnboardingFrame
      stepNumber={4}
      title={"Know when it’s\non the calendar"}
      description="Share a message and get on with your day. We’ll tell you when it’s added or needs a look."
      footer={
        <>
          <OfflineBanner />
          <ErrorBanner error={finishOnboarding.error} />
          {CHOICES.map(({ label, variant, requestNotifications }) => (
            <ActionButton
              key={label}
              label={label}
              variant={variant}
              disabled={!isOnline}
              loading={
                finishOnboarding.isPending &&
                finishOnboarding.variables.requestNotifications === requestNotifications
              }
              onPress={() => finishOnboarding.mutate({ requestNotifications })}
            />
          ))}
        </>
      }
    >
      <View aria-hidden className="gap-2">
        {height >= MIN_HEIGHT_FOR_ICON && (
          <View className="items-center pb-2">
            <DottedRings size={210}>
              <RingTile>
                <Icon icon={BellRing} size={36} tone="brand" strokeWidth={1.75} />
              </RingTile>
            </DottedRings>
          </View>
        )}
        {EXAMPLE_NOTIFICATIONS.map((notification, index) => (
          <EnterView key={notification.title} index={3 * (index + 1)}>
            <NotificationExample {...notification} />
          </EnterView>
        ))}
      </View>
    </OnboardingFrame>
  );
}

function NotificationExample({ title, body, age }: { title: string; body: string; age: string }) {
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <Tile fill={colors.background.canvas}>
        <AppMark size={24} />
      </Tile>
      <View className="flex-1">
        <View className="flex-row items-baseline justify-between gap-2">
          <AppText variant="item" weight="semibold" className="shrink">
            {title}
          </AppText>
          <AppText variant="detail" tone="secondary">
            {age}
          </AppText>
        </View>
        <AppText variant="detail" tone="secondary">
          {body}
        </AppText>
      </View>
    </Card>
  );
}
