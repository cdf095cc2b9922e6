import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { AppText } from "~/components/ui/AppText";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { IconTile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { SkeletonGroup } from "~/components/ui/SkeletonRow";
import { StackHeader } from "~/components/ui/StackHeader";
import { TextField } from "~/components/ui/TextField";
import { useDeviceTimeZone } from "~/hooks/useDeviceTimeZone";
import { useGoBack } from "~/hooks/useGoBack";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useMe } from "~/hooks/useMe";
import { useTimeZones } from "~/hooks/useTimeZones";
import { useUpdateMe } from "~/hooks/useUpdateMe";
import { markTimeZoneAnswered } from "~/stores/time-zone-prompt-store";
import { searchTimeZones } from "~/utils/time-zones";
import { TimeZoneList } from "./TimeZoneList";

export function TimeZoneScreen() {
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const updateMe = useUpdateMe();
  const timeZonesQuery = useTimeZones();
  const deviceTimeZone = useDeviceTimeZone();
  const selectedTimeZone = useMe().data?.timeZone ?? deviceTimeZone;
  // The first row stays in position while a new selection is saved.
  const [initialTimeZone] = useState(selectedTimeZone);
  const [searchText, setSearchText] = useState("");

  const matches =
    timeZonesQuery.data &&
    searchTimeZones(
      [...new Set([initialTimeZone, deviceTimeZone, ...timeZonesQuery.data])],
      searchText,
    );

  function saveTimeZone(timeZone: string) {
    markTimeZoneAnswered(deviceTimeZone);
    updateMe.mutate({ timeZone }, { onSuccess: goBack });
  }

  return (
    <ScreenFrame header={<StackHeader title="Time zone" />} scrollable={false}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <View className="gap-3 px-4 pb-3 pt-1">
          <TextField
            label="Search for a city"
            isLabelHidden
            placeholder="Search for a city"
            autoCorrect={false}
            clearButtonMode="while-editing"
            enterKeyHint="search"
            value={searchText}
            onChangeText={setSearchText}
          />
          <AppText variant="detail" tone="secondary" className="px-1">
            Times in new captures are read in this zone.
          </AppText>
          <QueryStatusBanner query={timeZonesQuery} subject="the time zones" />
          <ErrorBanner title="That wasn’t saved" error={updateMe.error} />
          {timeZonesQuery.isLoading && <SkeletonGroup rowCount={6} leading="none" />}
          {matches?.length === 0 && (
            <ListGroup aria-live="polite">
              <ListRow
                title="That city isn’t listed"
                subtitle="Try a large city that keeps the same time, like Chicago or London."
                leading={<IconTile icon={SearchX} />}
              />
            </ListGroup>
          )}
        </View>
        {matches && (
          <TimeZoneList
            timeZones={matches}
            selectedTimeZone={selectedTimeZone}
            deviceTimeZone={deviceTimeZone}
            disabled={!isOnline}
            onSelect={saveTimeZone}
          />
        )}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}
