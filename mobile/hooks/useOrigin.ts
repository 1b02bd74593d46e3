import { useMemo, useState } from 'react';
import { useSearchHistoryStore } from '@/stores/searchHistoryStore';
import { type Origin, placeOrigin } from '@/utils/finderResults';
import { type DeviceLocation, useDeviceLocation } from './useDeviceLocation';

export interface OriginChoice {
  location: DeviceLocation;
  origin: Origin | null;
  /** The diner has not chosen a place or an area. */
  followsDevice: boolean;
  /** Goes up at each choice, even of the same origin again. */
  choices: number;
  /** Null goes back to the device. */
  choose: (origin: Origin | null) => void;
}

/** Where distances are measured from. The diner's choice outranks the device, so a late fix never overrides it. */
export function useOrigin(): OriginChoice {
  const location = useDeviceLocation();
  const lastPlace = useSearchHistoryStore((history) => history.lastPlace);
  const [{ chosen, choices }, setChoice] = useState({ chosen: null as Origin | null, choices: 0 });

  const origin = useMemo((): Origin | null => {
    if (chosen) return chosen;
    if (location.point) return { kind: 'device', point: location.point };
    return lastPlace && placeOrigin(lastPlace);
  }, [chosen, location.point, lastPlace]);

  return {
    location,
    origin,
    followsDevice: chosen === null,
    choices,
    choose: (next) => setChoice((before) => ({ chosen: next, choices: before.choices + 1 })),
  };
}
