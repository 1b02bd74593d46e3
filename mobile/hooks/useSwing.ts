import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

/** A value that swings from 0 to 1 and back, taking `duration` each way, for as long as `moving`. */
export function useSwing(duration: number, moving: boolean): Animated.Value {
  const [value] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!moving) return;
    const legs = [1, 0].map((toValue) =>
      Animated.timing(value, { toValue, duration, useNativeDriver: Platform.OS !== 'web' }),
    );
    const loop = Animated.loop(Animated.sequence(legs));
    loop.start();
    return () => loop.stop();
  }, [value, duration, moving]);
  return value;
}
