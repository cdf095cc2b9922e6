import { clsx } from "clsx";
import { View } from "react-native";

/** The graphic alone, for a parent that has the `radio` role. */
export function RadioControl({ checked, disabled }: { checked: boolean; disabled?: boolean }) {
  return (
    <View
      className={clsx(
        "size-6 items-center justify-center rounded-pill",
        checked ? "bg-brand-solid" : "border-[1.5px] border-input",
        disabled && "opacity-50",
      )}
    >
      {checked && <View className="size-2.5 rounded-pill bg-panel" />}
    </View>
  );
}
