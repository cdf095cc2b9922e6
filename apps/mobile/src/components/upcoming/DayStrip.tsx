import { View } from "react-native";

import { useDayGrid, type DayGridProps } from "~/hooks/useDayGrid";
import { PAGE_DAY_COUNT } from "~/utils/agenda";
import { countDays, createDateRange, listDates, shiftDate } from "~/utils/date-ranges";
import { parseApiDate } from "~/utils/event-times";
import { DayCell } from "./DayCell";
import { WeekdayHeader } from "./WeekdayHeader";

/** Shows the 14-day page, counted from `startDate`, that includes `selectedDate`. */
export function DayStrip({ startDate, ...gridProps }: DayGridProps & { startDate: string }) {
  const grid = useDayGrid(gridProps);
  const selectedOffset = countDays({ start: startDate, end: grid.selectedDate });
  const pageStart = shiftDate(grid.selectedDate, -(selectedOffset % PAGE_DAY_COUNT));

  return (
    <View role="radiogroup" aria-label="Days" className="px-4 pb-1.5 pt-1">
      <WeekdayHeader firstDayIndex={parseApiDate(pageStart).getDay()} />
      {[pageStart, shiftDate(pageStart, 7)].map((weekStart) => (
        <View key={weekStart} className="flex-row">
          {listDates(createDateRange(weekStart, 7)).map((date) => (
            <View key={date} className="flex-1">
              <DayCell date={date} grid={grid} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
