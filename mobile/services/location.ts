import type { Point } from '@restaurant-coupon/core/geo/distance';
import { MINUTE, SECOND } from '@restaurant-coupon/core/time/japanTime';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

type LocationProblem =
  /** The app may ask again. */
  | 'denied'
  /** Only the system's settings can allow it now. */
  | 'blocked'
  | 'blockedInBrowser'
  | 'off'
  /** No fix came in time. One may still follow. */
  | 'slow'
  | 'approximate';

export interface LocationReport {
  point: Point | null;
  problem: LocationProblem | null;
}

const FIX_TIMEOUT = 8 * SECOND;
const FIX_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  // Android would otherwise raise its dialog at every return to the app.
  mayShowUserSettingsDialog: false,
  // Read in a browser only, where the default accepts a fix of any age.
  maximumAge: 0,
};

function refusal({ canAskAgain }: Location.LocationPermissionResponse): LocationProblem {
  if (Platform.OS === 'web') return 'blockedInBrowser';
  return canAskAgain ? 'denied' : 'blocked';
}

async function permission(
  ask: 'firstTime' | 'again' | 'never',
): Promise<Location.LocationPermissionResponse> {
  const current = await Location.getForegroundPermissionsAsync();
  const neverAsked = current.status === Location.PermissionStatus.UNDETERMINED;
  const asks = !current.granted && (ask === 'again' || (ask === 'firstTime' && neverAsked));
  return asks ? Location.requestForegroundPermissionsAsync() : current;
}

export type Asking = Parameters<typeof permission>[0];

/** Reports the last known position at once, if it is recent, and then a fresh one or what prevents it. */
export async function locate(ask: Asking, report: (latest: LocationReport) => void): Promise<void> {
  let latest: LocationReport = { point: null, problem: 'slow' };
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await Location.hasServicesEnabledAsync())) {
      report({ point: null, problem: 'off' });
      return;
    }
    const allowed = await permission(ask);
    if (allowed.status !== Location.PermissionStatus.GRANTED) {
      report({ point: null, problem: refusal(allowed) });
      return;
    }

    const rough = allowed.ios?.accuracy === 'reduced' || allowed.android?.accuracy === 'coarse';
    const reportFix = ({ coords }: Location.LocationObject): void => {
      latest = {
        point: { lat: coords.latitude, lng: coords.longitude },
        problem: rough ? 'approximate' : null,
      };
      report(latest);
    };
    timer = setTimeout(() => report(latest), FIX_TIMEOUT);
    const known = await Location.getLastKnownPositionAsync({ maxAge: 5 * MINUTE });
    if (known) reportFix(known);
    reportFix(await Location.getCurrentPositionAsync(FIX_OPTIONS));
  } catch {
    report(latest);
  } finally {
    clearTimeout(timer);
  }
}

/** Takes the diner to wherever the problem is put right. Asking again does the rest. */
export async function openLocationSettings(problem: LocationProblem): Promise<void> {
  if (problem === 'off' && Platform.OS === 'android') {
    // It rejects when the diner declines, and the banner then stays.
    await Location.enableNetworkProviderAsync().catch(() => undefined);
  } else if (Platform.OS !== 'web' && ['off', 'blocked', 'approximate'].includes(problem)) {
    await Linking.openSettings();
  }
}
