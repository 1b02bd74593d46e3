import { queryOptions, useQuery } from '@tanstack/react-query';
import { type ComponentType, createElement, type ReactElement } from 'react';
import { Pending } from '@/components/ui/Pending';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useCoupons } from '@/hooks/useCatalog';
import type * as screens from './heavyScreens';

// Not React.lazy, which holds a skeleton for 300 ms even when the code is here, and never retries.
const code = queryOptions({
  queryKey: ['screens'],
  queryFn: () => import('./heavyScreens'),
  staleTime: Infinity,
  structuralSharing: false,
});

export function heavyScreen(name: keyof typeof screens): ComponentType {
  return function HeavyScreen(): ReactElement {
    const { data, errorUpdateCount, isFetching, refetch } = useQuery(code);
    if (data) return createElement(data[name]);
    const refresh = (): Promise<void> => refetch().then(() => undefined);
    return <Pending source={{ failed: errorUpdateCount > 0, fetching: isFetching, refresh }} />;
  };
}

/** Fetches the screens while there is a signal, once they no longer compete with the coupons for it. */
export function useHeavyScreensAhead(): void {
  const { data, fetching } = useCoupons();
  const listed = useAfterFrame(data !== undefined && !fetching);
  useQuery({ ...code, enabled: listed, notifyOnChangeProps: [] });
}
