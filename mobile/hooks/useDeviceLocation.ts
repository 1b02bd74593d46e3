import { distanceKm } from '@restaurant-coupon/core/geo/distance';
import { useCallback, useEffect, useRef, useState } from 'react';
import { watchForeground } from '@/services/foreground';
import { type Asking, locate, type LocationReport, openLocationSettings } from '@/services/location';

export interface DeviceLocation extends LocationReport {
  locating: boolean;
  /** Looks again, and asks for permission if the system allows that. */
  retry: () => void;
  /** Does whatever puts the present problem right. */
  resolve: () => void;
}

/** A fix wanders by about this much, which should not move the map or reorder the list. */
const DRIFT_KM = 0.03;

/** The device's position, in memory only. It is looked up again at each return to the app. */
export function useDeviceLocation(): DeviceLocation {
  const [state, setState] = useState<LocationReport & { locating: boolean }>({
    point: null,
    problem: null,
    locating: true,
  });
  const latestLook = useRef(0);

  const look = useCallback((ask: Asking) => {
    const thisLook = (latestLook.current += 1);
    void locate(ask, ({ point, problem }) => {
      if (thisLook !== latestLook.current) return;
      setState(({ point: before }) => {
        const stayed = point && before && distanceKm(before, point) < DRIFT_KM;
        return { point: stayed ? before : point, problem, locating: false };
      });
    });
  }, []);

  useEffect(() => {
    look('firstTime');
    return watchForeground((inForeground) => {
      if (inForeground) look('never');
    });
  }, [look]);

  const retry = (): void => {
    setState((before) => ({ ...before, locating: true }));
    look('again');
  };
  const resolve = (): void => {
    if (state.problem) void openLocationSettings(state.problem).then(retry);
  };
  return { ...state, retry, resolve };
}
