import { clsx } from "clsx";
import { View } from "react-native";

/** `stepNumber` counts from 1. */
export function StepIndicator({
  stepNumber,
  stepCount,
}: {
  stepNumber: number;
  stepCount: number;
}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
      className="max-w-full flex-row gap-1.5"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            "h-1 w-9 shrink rounded-pill",
            index < stepNumber ? "bg-brand-solid" : "bg-raised",
          )}
        />
      ))}
    </View>
  );
}
