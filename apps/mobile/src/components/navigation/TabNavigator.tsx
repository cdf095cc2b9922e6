import { Tabs } from "expo-router/js-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Inbox from "lucide-react-native/icons/inbox";
import Layers from "lucide-react-native/icons/layers";
import Repeat from "lucide-react-native/icons/repeat";

import { CaptureSheet } from "~/components/capture/CaptureSheet";
import { TimeZonePrompt } from "~/components/settings/TimeZonePrompt";
import { TabBar } from "~/components/ui/TabBar";
import { useCaptureCounts } from "~/hooks/useCaptureCounts";
import {
  closeCaptureSheet,
  openCaptureSheet,
  useCaptureSheetStore,
} from "~/stores/capture-sheet-store";
import { useQueuedCaptures } from "~/sync/useQueuedCaptures";

const TABS = [
  { name: "index", label: "Upcoming", icon: CalendarDays },
  { name: "inbox", label: "Inbox", icon: Inbox },
  { name: "routines", label: "Routines", icon: Repeat },
  { name: "calendars", label: "Calendars", icon: Layers },
];

export function TabNavigator() {
  const rejectedUploads = useQueuedCaptures().filter(
    ({ uploadState }) => uploadState === "rejected",
  );
  const inboxBadgeCount = (useCaptureCounts().data?.attentionCount ?? 0) + rejectedUploads.length;
  const isCaptureSheetOpen = useCaptureSheetStore((state) => state.isOpen);

  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar
            onCapture={openCaptureSheet}
            tabs={TABS.map(({ name, label, icon }) => ({
              label,
              icon,
              badgeCount: name === "inbox" ? inboxBadgeCount : 0,
              isSelected: state.routes[state.index]?.name === name,
              onPress: () => {
                // `useScrollToTop` listens for this event.
                navigation.emit({
                  type: "tabPress",
                  target: state.routes.find((route) => route.name === name)?.key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              },
            }))}
          />
        )}
      >
        {TABS.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
      <CaptureSheet isOpen={isCaptureSheetOpen} onClose={closeCaptureSheet} />
      <TimeZonePrompt />
    </>
  );
}
