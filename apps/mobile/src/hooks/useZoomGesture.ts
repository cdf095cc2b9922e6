import type { LayoutChangeEvent } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, drag and double tap for content that fills the view with `gesture` and `onLayout`. */
export function useZoomGesture() {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Keeps the content's edges outside the viewport. */
  function clampZoom(scale: number, x: number, y: number) {
    "worklet";
    const maxX = (viewport.get().width * (scale - 1)) / 2;
    const maxY = (viewport.get().height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the content under the focal point in place. */
  function getZoomAtPoint(requestedScale: number, focalX: number, focalY: number) {
    "worklet";
    const { scale, x, y } = zoom.get();
    const newScale = clamp(requestedScale, 1, MAX_SCALE);
    const ratio = newScale / scale;
    const offsetX = focalX - viewport.get().width / 2;
    const offsetY = focalY - viewport.get().height / 2;
    return clampZoom(newScale, offsetX + (x - offsetX) * ratio, offsetY + (y - offsetY) * ratio);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(getZoomAtPoint(zoom.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      zoom.set(withTiming(getZoomAtPoint(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    contentStyle,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      viewport.set({ width: layout.width, height: layout.height }),
  };
}
