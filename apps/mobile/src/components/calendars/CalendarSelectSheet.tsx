import { ActionButton } from "~/components/ui/ActionButton";
import { CalendarDot } from "~/components/ui/CalendarDot";
import { ListGroup } from "~/components/ui/ListGroup";
import { ModalSheet, type ModalSheetProps } from "~/components/ui/ModalSheet";
import { RadioRow } from "~/components/ui/SelectionRows";
import { colors } from "~/theme/tokens";
import { CalendarPickerList } from "./CalendarPickerList";

interface CalendarSelectSheetProps extends Pick<
  ModalSheetProps,
  "isOpen" | "onClose" | "title" | "subtitle"
> {
  selectedId: string | null | undefined;
  onSelect: (calendarId: string) => void;
  /** Adds a `None` option. */
  onClear?: () => void;
}

/** Reports each choice at once and stays open until the user closes it. */
export function CalendarSelectSheet({
  selectedId,
  onSelect,
  onClear,
  ...sheetProps
}: CalendarSelectSheetProps) {
  return (
    <ModalSheet footer={<ActionButton label="Done" onPress={sheetProps.onClose} />} {...sheetProps}>
      <CalendarPickerList selectedId={selectedId} onSelect={onSelect} showsMarkers />
      {onClear && (
        <ListGroup>
          <RadioRow
            title="None"
            leading={<CalendarDot color={colors.text.tertiary} />}
            checked={!selectedId}
            onPress={onClear}
          />
        </ListGroup>
      )}
    </ModalSheet>
  );
}
