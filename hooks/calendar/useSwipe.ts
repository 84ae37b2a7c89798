import { Gesture, type PanGesture } from "react-native-gesture-handler";

const SWIPE_DISTANCE = 32;
const SCROLL_DISTANCE = 24;

// A swipe to the left steps forward.
export function useSwipe(onSwipe: (direction: 1 | -1) => void): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted) onSwipe((translationX || velocityX) < 0 ? 1 : -1);
    });
}
