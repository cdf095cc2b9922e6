import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { View } from "react-native";

import type { CaptureSource } from "~/api/generated";
import { AppText } from "~/components/ui/AppText";
import { Icon } from "~/components/ui/Icon";
import { Card } from "~/components/ui/ListGroup";
import { Spinner } from "~/components/ui/Spinner";
import { listProgressSteps, type CaptureProgress } from "~/utils/capture-progress";

const ICON_SIZE = 22;
const LABEL_TONES = { done: "secondary", active: "primary", pending: "tertiary" } as const;

interface ProgressStagesProps {
  source: CaptureSource;
  /** Undefined during the upload. */
  capture?: CaptureProgress;
}

export function ProgressStages({ source, capture }: ProgressStagesProps) {
  const steps = listProgressSteps(source, capture);

  return (
    <Card
      accessible
      role="progressbar"
      aria-live="polite"
      aria-label={steps.find(({ state }) => state === "active")?.label ?? "Ready"}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={steps.filter(({ state }) => state === "done").length}
      className="px-4 py-2.5"
    >
      {steps.map(({ label, state }) => (
        <View key={label} className="min-h-10 flex-row items-center gap-3">
          {state === "done" && <Icon icon={CircleCheck} size={ICON_SIZE} tone="brand" />}
          {state === "active" && <Spinner size={ICON_SIZE} />}
          {state === "pending" && <Icon icon={CircleDashed} size={ICON_SIZE} tone="tertiary" />}
          <AppText variant="subtitle" weight="medium" tone={LABEL_TONES[state]} className="flex-1">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
