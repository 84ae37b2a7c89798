import { useEffect, useRef } from "react";
import {
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

// A scale that swells once when the count goes up. Reanimated skips it under reduced motion.
export function useStreakTick(count: number): SharedValue<number> {
  const scale = useSharedValue(1);
  const shown = useRef(count);
  useEffect(() => {
    if (count > shown.current) {
      const swell = withTiming(1.15, { duration: 180 });
      scale.set(withSequence(swell, withTiming(1, { duration: 360 })));
    }
    shown.current = count;
  }, [count, scale]);
  return scale;
}
