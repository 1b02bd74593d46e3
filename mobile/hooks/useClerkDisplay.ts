import { useFocusEffect } from 'expo-router';
import { isInForeground, watchForeground } from '@/services/foreground';
import { setScreenBoost } from '@/services/screenBoost';
import { useDisplayStore } from '@/stores/displayStore';

function applyBoost(inForeground: boolean): void {
  setScreenBoost(inForeground && useDisplayStore.getState().openCount > 0);
}

function countDisplay(step: 1 | -1): void {
  useDisplayStore.setState(({ openCount }) => ({ openCount: openCount + step }));
  applyBoost(isInForeground());
}

function present(): () => void {
  countDisplay(1);
  const stopWatching = watchForeground(applyBoost);
  return () => {
    stopWatching();
    countDisplay(-1);
  };
}

/** For a screen held up to a clerk: bright and awake while it is in front, and never interrupted. */
export function useClerkDisplay(): void {
  useFocusEffect(present);
}
