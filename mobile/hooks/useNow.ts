import {
  type CalendarDate,
  endOfDate,
  type Instant,
  japanDate,
  MINUTE,
  SECOND,
} from '@restaurant-coupon/core/time/japanTime';
import { useEffect, useState } from 'react';
import { watchForeground } from '@/services/foreground';
import { appNow, useSyncStore } from '@/stores/syncStore';

/** The next instant after `now` at which what a screen shows would differ. */
type NextChange = (now: Instant) => Instant;

function every(period: number): NextChange {
  return (now) => now - (now % period) + period;
}

export const everySecond = every(SECOND);
export const everyMinute = every(MINUTE);

/**
 * The app's clock, redrawing the caller only when `nextChange` says so. It looks each second and
 * sets no long timer, since timers stall while a phone sleeps and know nothing of a corrected clock.
 */
export function useNow(nextChange: NextChange): Instant {
  const [now, setNow] = useState(appNow);
  useEffect(() => {
    const due = nextChange(now);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const look = (): void => {
      clearTimeout(timer);
      const current = appNow();
      if (current >= due || current < now) setNow(current);
      else timer = setTimeout(look, everySecond(current) - current);
    };
    look();
    const stops = [watchForeground(look), useSyncStore.subscribe(look), () => clearTimeout(timer)];
    return () => stops.forEach((stop) => stop());
  }, [nextChange, now]);
  return now;
}

const everyDay: NextChange = (now) => endOfDate(japanDate(now)) + 1;

/** Today in Japan. */
export function useToday(): CalendarDate {
  return japanDate(useNow(everyDay));
}
