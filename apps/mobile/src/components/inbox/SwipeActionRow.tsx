import Trash2 from "lucide-react-native/icons/trash-2";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { IconButton } from "~/components/ui/IconButton";
import { playHaptic } from "~/theme/haptics";
import { colors, radii } from "~/theme/tokens";

const CLOSED_STYLE = { backgroundColor: colors.background.panel };
const OPEN_STYLE = {
  backgroundColor: colors.background.control,
  borderTopRightRadius: radii.field,
  borderBottomRightRadius: radii.field,
};

interface SwipeActionRowProps {
  /** True from the start of the swipe. Setting it to false closes the row. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  deleteLabel: string;
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals a delete button when swiped to the left. */
export function SwipeActionRow({
  isOpen,
  onOpenChange,
  deleteLabel,
  onDelete,
  children,
}: SwipeActionRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (!isOpen) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isOpen]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableWillOpen={() => playHaptic("impactLight")}
      onSwipeableClose={() => onOpenChange(false)}
      childrenContainerStyle={isOpen ? OPEN_STYLE : CLOSED_STYLE}
      renderRightActions={() => (
        <View className="w-14 items-center justify-center">
          {isOpen && (
            <IconButton icon={Trash2} label={deleteLabel} variant="danger" onPress={onDelete} />
          )}
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
