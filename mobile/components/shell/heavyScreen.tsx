import type { ComponentType } from 'react';
import * as screens from './heavyScreens';

/** A screen that the browser build fetches after its first paint. A phone has them all already. */
export function heavyScreen(name: keyof typeof screens): ComponentType {
  return screens[name];
}

export function useHeavyScreensAhead(): void {
  // There is nothing to fetch on a phone.
}
