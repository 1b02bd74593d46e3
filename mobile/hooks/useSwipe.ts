import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const MIN_SWIPE = 60;

function touchOf({ nativeEvent }: GestureResponderEvent): { x: number; y: number } {
  const touch = nativeEvent.changedTouches[0] ?? nativeEvent;
  return { x: touch.pageX, y: touch.pageY };
}

/** A view's props that report a sideways swipe: 1 towards the next page, -1 towards the previous. */
export function useSwipe(onSwipe: (step: 1 | -1) => void): Pick<ViewProps, 'onTouchStart' | 'onTouchEnd'> {
  const start = useRef({ x: 0, y: 0 });
  return {
    onTouchStart: (event) => {
      start.current = touchOf(event);
    },
    onTouchEnd: (event) => {
      const end = touchOf(event);
      const across = end.x - start.current.x;
      const down = end.y - start.current.y;
      if (Math.abs(across) > Math.max(MIN_SWIPE, 2 * Math.abs(down))) onSwipe(across < 0 ? 1 : -1);
    },
  };
}
