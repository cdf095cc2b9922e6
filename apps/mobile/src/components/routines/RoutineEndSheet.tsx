import { addMonths } from "date-fns/addMonths";
import { startOfDay } from "date-fns/startOfDay";

import { EditorFooter } from "~/components/editors/EditorFooter";
import { ErrorText } from "~/components/ui/InlineMessage";
import { ListGroup } from "~/components/ui/ListGroup";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { RadioRow } from "~/components/ui/SelectionRows";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useNow } from "~/hooks/useNow";
import { formatApiDate, parseApiDate } from "~/utils/event-times";
import type { RoutineSheetProps } from "./routine-sheet-props";

const DEFAULT_MONTH_COUNT = 3;

interface RoutineEndSheetProps extends RoutineSheetProps {
  error: string | undefined;
}

export function RoutineEndSheet({ event, error, onChange, onClose }: RoutineEndSheetProps) {
  const { DateTimePicker } = useDeviceServices();
  const { formatDate } = useDateFormatter();
  const today = startOfDay(useNow());
  const { untilDate } = event;
  const lastDay = untilDate ? parseApiDate(untilDate) : addMonths(today, DEFAULT_MONTH_COUNT);
  const setLastDay = (day: Date) => onChange({ untilDate: formatApiDate(day) });

  return (
    <ModalSheet
      title="Repeat until"
      subtitle={event.titlePattern}
      onClose={onClose}
      footer={<EditorFooter onPress={onClose} />}
    >
      <ListGroup role="radiogroup" aria-label="Repeat until">
        <RadioRow
          title="No end"
          checked={untilDate === null}
          onPress={() => onChange({ untilDate: null })}
        />
        <RadioRow
          title="A date"
          checked={untilDate !== null}
          onPress={() => setLastDay(lastDay)}
          action={
            untilDate !== null && (
              <DateTimePicker
                mode="date"
                value={lastDay}
                valueText={formatDate(lastDay)}
                accessibilityLabel="Last date"
                minimumDate={today}
                onChange={setLastDay}
              />
            )
          }
        />
      </ListGroup>
      <ErrorText>{error}</ErrorText>
    </ModalSheet>
  );
}
