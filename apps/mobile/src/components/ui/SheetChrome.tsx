import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { View } from "react-native";

import { colors } from "~/theme/tokens";

export function SheetHandle() {
  return (
    <View className="h-[26px] items-center pt-2">
      <View className="h-[5px] w-10 rounded-pill bg-input" />
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      style={style}
      className="-mx-px rounded-t-sheet border border-b-0 border-raised bg-sheet"
    />
  );
}

export function DismissingBackdrop(props: BottomSheetBackdropProps) {
  return <SheetBackdrop pressBehavior="close" {...props} />;
}

// `pressBehavior="none"` would let touches reach the screen behind, so a tap snaps to index 0.
export function BlockingBackdrop(props: BottomSheetBackdropProps) {
  return <SheetBackdrop pressBehavior={0} {...props} />;
}

function SheetBackdrop({
  style,
  ...backdropProps
}: BottomSheetBackdropProps & { pressBehavior: "close" | 0 }) {
  return (
    <BottomSheetBackdrop
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.background.scrim }]}
      {...backdropProps}
    />
  );
}
