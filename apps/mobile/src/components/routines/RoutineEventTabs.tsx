import { clsx } from "clsx";
import { ScrollView } from "react-native";

import { AppPressable } from "~/components/ui/AppPressable";
import { AppText } from "~/components/ui/AppText";
import { Section } from "~/components/ui/SectionHeading";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { sizes } from "~/theme/tokens";
import {
  formatRoutineDays,
  formatStartTime,
  type RoutineEvent,
} from "~/utils/routine-descriptions";
import { validateRoutineEvent } from "./routine-event-schema";

interface RoutineEventTabsProps {
  events: RoutineEvent[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Chooses which of a routine's events the form edits. */
export function RoutineEventTabs({ events, selectedIndex, onSelect }: RoutineEventTabsProps) {
  const formatter = useDateFormatter();

  return (
    <Section title="Events" detail={`${selectedIndex + 1} of ${events.length}`}>
      <ScrollView
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -sizes.gutter }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: sizes.gutter }}
      >
        {events.map((event, index) => {
          const isSelected = index === selectedIndex;
          const isValid = validateRoutineEvent(event) === undefined;
          return (
            <AppPressable
              key={index}
              role="tab"
              aria-selected={isSelected}
              haptic="selection"
              onPress={() => onSelect(index)}
              className={clsx(
                "max-w-56 rounded-field border-[1.5px] px-3.5 py-2",
                isSelected ? "border-brand-solid bg-brand-tint" : "border-subtle bg-panel",
              )}
            >
              <AppText variant="item" tone={isSelected ? "brand" : "primary"} numberOfLines={1}>
                {event.titlePattern.trim() || "No title"}
              </AppText>
              <AppText variant="detail" tone={isValid ? "secondary" : "danger"} numberOfLines={1}>
                {isValid
                  ? `${formatRoutineDays(event.days, formatter)} · ${formatStartTime(event, formatter)}`
                  : "Needs a fix"}
              </AppText>
            </AppPressable>
          );
        })}
      </ScrollView>
    </Section>
  );
}
