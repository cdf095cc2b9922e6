import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";

import { DateTimePill } from "~/device/DateTimePill";
import type { DateTimePickerProps } from "~/device/device-services";
import { MonthGrid } from "./MonthGrid";
import { SystemDialog } from "./SystemDialog";
import { openSystemDialog } from "./SystemDialogHost";
import { TimeGrid } from "./TimeGrid";

const DATE_FORMAT = "yyyy-MM-dd";
const TIME_FORMAT = "HH:mm";

interface PickerDialogProps extends DateTimePickerProps {
  onClose: (value: Date | null) => void;
}

function PickerDialog(props: PickerDialogProps) {
  const { mode, value, minimumDate, onClose } = props;
  const [date, setDate] = useState(format(value, DATE_FORMAT));
  const [time, setTime] = useState(format(value, TIME_FORMAT));
  const isDateMode = mode === "date";
  const minDate = isDateMode && minimumDate ? format(minimumDate, DATE_FORMAT) : undefined;

  return (
    <SystemDialog
      title={props.accessibilityLabel}
      closeLabel="Cancel"
      onClose={() => onClose(null)}
    >
      <form
        action={() => onClose(parse(`${date} ${time}`, `${DATE_FORMAT} ${TIME_FORMAT}`, value))}
        className="grid gap-3 overflow-y-auto px-4"
      >
        <div className="rounded-card border border-subtle bg-panel p-2">
          {isDateMode ? (
            <MonthGrid date={date} minDate={minDate} onChange={setDate} />
          ) : (
            <TimeGrid time={time} onChange={setTime} />
          )}
        </div>
        <div className="grid grid-cols-2 gap-2">
          <input
            required
            type={mode}
            aria-label="Picker value"
            min={minDate}
            value={isDateMode ? date : time}
            onChange={(event) => (isDateMode ? setDate : setTime)(event.target.value)}
            className="h-button rounded-pill bg-control px-4 text-center [&::-webkit-calendar-picker-indicator]:hidden"
          />
          <button className="h-button rounded-pill bg-brand-solid text-inverse">Set</button>
        </div>
      </form>
    </SystemDialog>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  async function openPicker() {
    const value = await openSystemDialog<Date>((close) => (
      <PickerDialog {...props} onClose={close} />
    ));
    if (value) props.onChange(value);
  }

  return <DateTimePill {...props} onPress={() => void openPicker()} />;
}
