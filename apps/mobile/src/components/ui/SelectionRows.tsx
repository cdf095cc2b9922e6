import { CheckIndicator } from "./CheckControl";
import { ListRow, type ListRowProps } from "./ListRow";
import { RadioControl } from "./RadioControl";
import { SwitchIndicator } from "./ToggleSwitch";

// In these rows the whole row is the control, and its text is the accessible name.

interface ToggleRowProps extends Omit<ListRowProps, "onPress"> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function SwitchRow({ checked, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={checked}
      haptic="selection"
      onPress={() => onChange(!checked)}
      trailing={<SwitchIndicator checked={checked} disabled={rowProps.disabled} />}
      {...rowProps}
    />
  );
}

export function CheckRow({ checked, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      haptic="selection"
      onPress={() => onChange(!checked)}
      leading={<CheckIndicator checked={checked} disabled={rowProps.disabled} />}
      {...rowProps}
    />
  );
}

interface RadioRowProps extends ListRowProps {
  checked: boolean;
  onPress: () => void;
}

/** The radio button leads the row, or ends it when `leading` is given. */
export function RadioRow({ checked, leading, trailing, ...rowProps }: RadioRowProps) {
  const radio = <RadioControl checked={checked} disabled={rowProps.disabled} />;
  return (
    <ListRow
      role="radio"
      aria-checked={checked}
      haptic="selection"
      leading={leading ?? radio}
      trailing={
        <>
          {trailing}
          {Boolean(leading) && radio}
        </>
      }
      {...rowProps}
    />
  );
}
