import Check from "lucide-react-native/icons/check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";
import { View } from "react-native";

import { AppText, TextSpan } from "~/components/ui/AppText";
import { Chip } from "~/components/ui/Chip";
import { Icon } from "~/components/ui/Icon";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { getDayPeriod, getQuestionText, listAnswerOptions } from "~/utils/draft-questions";
import { needsConfirmation } from "~/utils/drafts";
import type { DraftControlProps } from "./DraftEditor";
import { WarningPanel } from "./WarningPanel";

const DAY_PERIOD_ICONS = { morning: Sunrise, afternoon: Sun, evening: Moon };

/** Renders nothing for a draft that was read with certainty. */
export function AmbiguityHint({ draft, onChange }: DraftControlProps) {
  const { formatDate, formatTime } = useDateFormatter();
  if (!needsConfirmation(draft)) return null;
  const { question } = draft;
  const isTimeQuestion = question?.kind === "meridiem";

  return (
    <WarningPanel>
      <View className="flex-row gap-2">
        <Icon icon={CircleQuestionMark} size={18} tone="warning" />
        <AppText variant="label" className="flex-1">
          <TextSpan tone="warning" weight="semibold">
            Check this:
          </TextSpan>{" "}
          {question ? getQuestionText(draft, question) : "did we read it right?"}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {question ? (
          listAnswerOptions(draft, question).map(({ answer, start }) => (
            <Chip
              key={answer}
              label={isTimeQuestion ? formatTime(start) : formatDate(start)}
              icon={isTimeQuestion ? DAY_PERIOD_ICONS[getDayPeriod(start)] : undefined}
              onPress={() => onChange({ answer })}
              className="grow"
            />
          ))
        ) : (
          <Chip
            label="Looks right"
            icon={Check}
            onPress={() => onChange({ answer: "current" })}
            className="grow"
          />
        )}
      </View>
    </WarningPanel>
  );
}
