import { type ComponentType, lazy, type ReactElement, Suspense, useEffect } from 'react';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import type * as screens from './heavyScreens';

const AFTER_FIRST_PAINT_MS = 500;

const load = (): Promise<typeof screens> => import('./heavyScreens');

export function heavyScreen(name: keyof typeof screens): ComponentType {
  const Screen = lazy(async () => ({ default: (await load())[name] }));
  return function HeavyScreen(): ReactElement {
    return (
      <Suspense fallback={<RowsSkeleton />}>
        <Screen />
      </Suspense>
    );
  };
}

/** Fetches the screens while there is a signal. If that fails, opening one tries again. */
export function useHeavyScreensAhead(): void {
  useEffect(() => {
    const timer = setTimeout(() => void load().catch(() => undefined), AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
}
