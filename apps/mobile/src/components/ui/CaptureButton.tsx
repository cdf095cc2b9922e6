import Plus from "lucide-react-native/icons/plus";

import { shadows } from "~/theme/tokens";
import { AppPressable } from "./AppPressable";
import { Icon } from "./Icon";

export function CaptureButton({ size, onPress }: { size: number; onPress: () => void }) {
  return (
    <AppPressable
      aria-label="Capture events"
      haptic="impactLight"
      onPress={onPress}
      className="items-center justify-center rounded-pill bg-brand-solid"
      style={{ width: size, height: size, boxShadow: shadows.fabGlow }}
    >
      <Icon icon={Plus} size={28} tone="inverse" strokeWidth={2.25} />
    </AppPressable>
  );
}
