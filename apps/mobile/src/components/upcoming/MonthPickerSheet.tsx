import { addMonths } from "date-fns/addMonths";
import { startOfMonth } from "date-fns/startOfMonth";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { createContext, use, useMemo, useState } from "react";
import { View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { ActionButton } from "~/components/ui/ActionButton";
import { AppText } from "~/components/ui/AppText";
import { IconButton } from "~/components/ui/IconButton";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { Spinner } from "~/components/ui/Spinner";
import { WEEKDAY_ORDER } from "~/components/ui/WeekdaySelector";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useDayGrid, type DayGrid, type DayGridProps } from "~/hooks/useDayGrid";
import { useEventList } from "~/hooks/useEventList";
import { sizes } from "~/theme/tokens";
import { groupEventsByDate } from "~/utils/agenda";
import { formatApiDate, parseApiDate } from "~/utils/event-times";
import { DayCell } from "./DayCell";
import { WeekdayHeader } from "./WeekdayHeader";

const [FIRST_DAY_INDEX] = WEEKDAY_ORDER;
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
// Room for six weeks keeps the arrows under the user's thumb from month to month.
const CALENDAR_STYLE = { height: 6 * sizes.target, paddingLeft: 0, paddingRight: 0 };

const DayGridContext = createContext<DayGrid | null>(null);

function MonthDay({ date }: { date?: DateData }) {
  const grid = use(DayGridContext);
  return grid && date && <DayCell date={date.dateString} grid={grid} />;
}

function MonthWeekdays() {
  return <WeekdayHeader firstDayIndex={FIRST_DAY_INDEX} />;
}

interface MonthPickerSheetProps extends Omit<DayGridProps, "eventsByDate"> {
  onClose: () => void;
}

export function MonthPickerSheet({
  today,
  selectedDate,
  onSelect,
  onClose,
}: MonthPickerSheetProps) {
  const { formatMonthYear } = useDateFormatter();
  const [month, setMonth] = useState(() => startOfMonth(parseApiDate(selectedDate)));
  const range = useMemo(() => {
    const firstDate = formatApiDate(month);
    return {
      start: firstDate > today ? firstDate : today,
      end: formatApiDate(addMonths(month, 1)),
    };
  }, [month, today]);
  const { list, query } = useEventList(range);
  const events = list?.events;
  const eventsByDate = useMemo(() => groupEventsByDate(events ?? [], range), [events, range]);
  const grid = useDayGrid({ today, selectedDate, eventsByDate, onSelect });

  return (
    <ModalSheet
      title="Go to a date"
      onClose={onClose}
      footer={
        selectedDate !== today && (
          <ActionButton label="Today" variant="secondary" onPress={() => onSelect(today)} />
        )
      }
    >
      <QueryStatusBanner query={query} subject="this month" offlineDetail="Only saved days show" />
      <View className="flex-row items-center gap-2 pl-1">
        <View className="flex-1 flex-row items-center gap-2">
          <AppText role="heading" variant="subheading" className="shrink">
            {formatMonthYear(month)}
          </AppText>
          {(query.isLoading || list?.isLoading) && <Spinner size={16} label="Loading events" />}
        </View>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          haptic="selection"
          disabled={range.start === today}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          haptic="selection"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View role="radiogroup" aria-label={formatMonthYear(month)}>
        <DayGridContext value={grid}>
          <Calendar
            initialDate={range.start}
            firstDay={FIRST_DAY_INDEX}
            hideExtraDays
            customHeader={MonthWeekdays}
            dayComponent={MonthDay}
            theme={CALENDAR_THEME}
            style={CALENDAR_STYLE}
          />
        </DayGridContext>
      </View>
    </ModalSheet>
  );
}
