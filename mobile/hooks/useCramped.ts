import { useWindowDimensions } from 'react-native';

/** Below this many points of width, at the diner's text size, half the screen no longer fits a price. */
const ROOMY_WIDTH = 270;

/** Whether large text leaves no room for things to stand side by side. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
