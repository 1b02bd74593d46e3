import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { Point } from '@restaurant-coupon/core/geo/distance';
import type { Listing } from '@restaurant-coupon/core/stores/nearby';
import { useMemo, useState } from 'react';
import { frameOf } from '@/utils/finderResults';
import { type Frame, frameAround } from '@/utils/mapFrame';
import { useLatched } from './useLatched';
import type { StoreFinder } from './useStoreFinder';

export interface MapCamera {
  listings: readonly Listing[];
  frame: Frame;
  /** The points that the list answers for. */
  searched: Point[];
  selected: Listing | undefined;
  select: (store: Store | null) => void;
  /** Selects the store and moves the map to it. */
  visit: (store: Store) => void;
  moveTo: (frame: Frame) => void;
}

/** What the map shows. A new question moves it and drops the selection; the clock and a refetch do not. */
export function useMapCamera({ mapped, origin, question, field }: StoreFinder): MapCamera {
  // The sheet hides the map while the diner types, and clustering at each keystroke would be felt.
  const live = useMemo(() => ({ mapped, origin, question }), [mapped, origin, question]);
  const scene = useLatched(live, field.composing || live);
  const fitting = useMemo(() => frameOf(scene.mapped, scene.origin), [scene]);
  const home = useLatched(fitting, scene.question);

  const [detour, setDetour] = useState<{ home: Frame; frame: Frame; selectedId?: string }>();
  const { frame, selectedId } = detour?.home === home ? detour : { frame: home, selectedId: undefined };
  const { listings } = scene.mapped;
  const selected = useMemo(
    () => listings.find(({ store }) => store.id === selectedId),
    [listings, selectedId],
  );

  const showsAllJapan = scene.origin === null && scene.mapped.kind !== 'names';
  return {
    listings,
    frame,
    searched: [...(showsAllJapan ? [] : [home.center]), ...(selected ? [selected.store] : [])],
    selected,
    select: (store) => setDetour({ home, frame, selectedId: store?.id }),
    visit: (store) => setDetour({ home, frame: frameAround(store, []), selectedId: store.id }),
    moveTo: (next) => setDetour({ home, frame: next, selectedId }),
  };
}
