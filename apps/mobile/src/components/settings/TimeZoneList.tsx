import { FlatList } from "react-native";

import { ListCell } from "~/components/ui/ListGroup";
import { RadioRow } from "~/components/ui/SelectionRows";
import { useBottomPadding } from "~/components/ui/StickyFooter";
import { useNow } from "~/hooks/useNow";
import { sizes } from "~/theme/tokens";
import { getTimeZoneCity, getTimeZoneRegion } from "~/utils/time-zones";
import { ZonedTime } from "./ZonedTime";

interface TimeZoneListProps {
  timeZones: string[];
  selectedTimeZone: string;
  deviceTimeZone: string;
  disabled: boolean;
  onSelect: (timeZone: string) => void;
}

export function TimeZoneList({
  timeZones,
  selectedTimeZone,
  deviceTimeZone,
  disabled,
  onSelect,
}: TimeZoneListProps) {
  const now = useNow();
  const paddingBottom = useBottomPadding();

  return (
    <FlatList
      role="radiogroup"
      aria-label="Time zones"
      data={timeZones}
      keyExtractor={(timeZone) => timeZone}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
      renderItem={({ item: timeZone, index }) => (
        <ListCell isFirst={index === 0} isLast={index === timeZones.length - 1}>
          <RadioRow
            title={getTimeZoneCity(timeZone)}
            subtitle={timeZone === deviceTimeZone ? "This phone" : getTimeZoneRegion(timeZone)}
            trailing={<ZonedTime date={now} timeZone={timeZone} />}
            checked={timeZone === selectedTimeZone}
            disabled={disabled}
            onPress={() => onSelect(timeZone)}
          />
        </ListCell>
      )}
    />
  );
}
