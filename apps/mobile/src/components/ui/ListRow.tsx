import { clsx } from "clsx";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsLargeText } from "~/hooks/useIsLargeText";
import type { Tone } from "~/theme/tokens";
import { AppPressable, type AppPressableProps } from "./AppPressable";
import { AppText } from "./AppText";
import { CalendarDot } from "./CalendarDot";
import { Icon } from "./Icon";

export interface ListRowProps extends Omit<
  AppPressableProps,
  "children" | "className" | "disabled"
> {
  title: string;
  titleTone?: Tone;
  /** Defaults to 2. */
  titleLineLimit?: number;
  /** Follows the title on its line, such as a badge. */
  titleAccessory?: ReactNode;
  /** A string, or text with `TextSpan` runs. */
  subtitle?: ReactNode;
  subtitleTone?: Tone;
  subtitleLineLimit?: number;
  leading?: ReactNode;
  value?: string;
  valueDotColor?: string;
  /** Static content at the end of the row. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, outside the row's own press target. */
  action?: ReactNode;
  chevron?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  titleTone = "primary",
  titleLineLimit = 2,
  titleAccessory,
  subtitle,
  subtitleTone = "secondary",
  subtitleLineLimit,
  leading,
  value,
  valueDotColor,
  trailing,
  action,
  chevron = false,
  ...pressableProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const className = clsx(
    "flex-1 flex-row items-center gap-3 pl-4",
    subtitle ? "min-h-row-tall py-2.5" : "min-h-row py-2",
    action ? "pr-2" : "pr-4",
  );
  const valueLabel = value !== undefined && (
    <View className={clsx("flex-row items-center gap-1.5", !isLargeText && "max-w-[50%]")}>
      {valueDotColor !== undefined && <CalendarDot color={valueDotColor} />}
      <AppText variant="subtitle" tone="secondary" numberOfLines={1} className="shrink">
        {value}
      </AppText>
    </View>
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <AppText
            variant="item"
            tone={pressableProps.disabled ? "secondary" : titleTone}
            numberOfLines={isLargeText ? undefined : titleLineLimit}
            className="max-w-full"
          >
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {Boolean(subtitle) && (
          <AppText
            variant="detail"
            tone={subtitleTone}
            numberOfLines={isLargeText ? undefined : subtitleLineLimit}
          >
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueLabel}
      </View>
      {!isLargeText && valueLabel}
      {trailing}
      {chevron && (
        <View className="-ml-1.5">
          <Icon icon={ChevronRight} size={18} tone="secondary" />
        </View>
      )}
    </>
  );

  return (
    <View className="flex-row items-center">
      {pressableProps.onPress ? (
        <AppPressable feedback="fade" className={className} {...pressableProps}>
          {content}
        </AppPressable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {Boolean(action) && <View className="max-w-[70%] py-1 pr-4">{action}</View>}
    </View>
  );
}
