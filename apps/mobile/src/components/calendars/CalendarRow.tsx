import { useState } from "react";
import { View } from "react-native";

import { getErrorMessage } from "~/api/api-error";
import type { CalendarResponse } from "~/api/generated";
import { AppText } from "~/components/ui/AppText";
import { CalendarDot } from "~/components/ui/CalendarDot";
import { ErrorText } from "~/components/ui/InlineMessage";
import { ListRow } from "~/components/ui/ListRow";
import { ToggleSwitch } from "~/components/ui/ToggleSwitch";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useSetConflictCheck } from "~/hooks/useSetConflictCheck";
import { CalendarMarkers } from "./CalendarMarkers";
import { CalendarMenuSheet } from "./CalendarMenuSheet";

export function CalendarRow({ calendar }: { calendar: CalendarResponse }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOnline = useIsOnline();
  const setConflictCheck = useSetConflictCheck();

  return (
    <View>
      <ListRow
        title={calendar.name}
        subtitle={calendar.isMirror ? "Already connected through its account" : undefined}
        titleAccessory={
          calendar.writable ? (
            <CalendarMarkers calendarId={calendar.id} />
          ) : (
            <AppText variant="detail" tone="tertiary">
              Read-only
            </AppText>
          )
        }
        leading={
          <View className="w-tile items-center">
            <CalendarDot color={calendar.color} />
          </View>
        }
        accessibilityHint="Opens the options for this calendar"
        onPress={calendar.writable ? () => setIsMenuOpen(true) : undefined}
        action={
          <ToggleSwitch
            label={`Check ${calendar.name} for conflicts`}
            checked={calendar.includeInConflicts}
            disabled={!isOnline}
            onChange={(includeInConflicts) =>
              setConflictCheck.mutate({ calendarId: calendar.id, includeInConflicts })
            }
          />
        }
      />
      {setConflictCheck.isError && (
        <View className="px-3 pb-3">
          <ErrorText>{`That wasn’t saved. ${getErrorMessage(setConflictCheck.error)}`}</ErrorText>
        </View>
      )}
      {isMenuOpen && <CalendarMenuSheet calendar={calendar} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}
