import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

interface SectionHeadingProps {
  title: string;
  /** Aligned to the end of the line. */
  detail?: string;
}

/** Includes the space below it. The parent sets the space above. */
export function SectionHeading({ title, detail }: SectionHeadingProps) {
  return (
    <View className="flex-row items-baseline justify-between gap-3 px-1 pb-2">
      <AppText role="heading" variant="label" tone="secondary" className="max-w-full">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="detail" tone="secondary" numberOfLines={1} className="shrink">
          {detail}
        </AppText>
      )}
    </View>
  );
}

export function Section({
  children,
  ...headingProps
}: SectionHeadingProps & { children: ReactNode }) {
  return (
    <View>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}
