import {
  clockTime,
  MINUTES_PER_DAY,
  type MinuteSpan,
  type OpenStatus,
} from '@restaurant-coupon/core/stores/hours';
import {
  DAY,
  HOUR,
  type Instant,
  japanClock,
  japanDate,
  japanTimeOfDay,
  startOfDate,
} from '@restaurant-coupon/core/time/japanTime';
import type { TFunction } from 'i18next';
import type { ColorName } from '@/constants/colors';
import type { Formats } from './format';

export interface StatusWording {
  state: string;
  /** The next change, such as "until 22:00". */
  change: string;
  color: ColorName;
}

/** A close this near is named by its time alone, even after midnight. */
const SAME_SITTING = 18 * HOUR;
const QUOTED_LETTERS = 24;

export function distanceText(km: number): string {
  const metres = Math.max(10, Math.round(km * 100) * 10);
  if (metres < 1000) return `${metres} m`;
  return `${km < 99.95 ? km.toFixed(1) : Math.round(km)} km`;
}

export function statusWording(
  status: OpenStatus,
  now: Instant,
  t: TFunction,
  format: Formats,
): StatusWording {
  const when = (instant: Instant): string => {
    const time = japanTimeOfDay(instant);
    const days = (startOfDate(japanDate(instant)) - startOfDate(japanDate(now))) / DAY;
    if (days === 0) return time;
    const day = format.weekday(japanClock(instant).weekday);
    return t(days === 1 ? 'stores.tomorrowAt' : 'stores.weekdayAt', { day, time });
  };
  switch (status.state) {
    case 'unknown':
      return { state: t('stores.hoursUnknown'), change: '', color: 'textSecondary' };
    case 'alwaysOpen':
      return { state: t('stores.allDay'), change: '', color: 'primary' };
    case 'closed':
      return {
        state: t('stores.closed'),
        change: t('stores.opens', { time: when(status.opensAt) }),
        color: 'danger',
      };
    case 'open': {
      const left = status.closesAt - now;
      const time =
        left < SAME_SITTING
          ? japanTimeOfDay(status.closesAt).replace('00:00', '24:00')
          : when(status.closesAt);
      const change = t('stores.until', { time });
      return left <= HOUR / 2
        ? { state: t('stores.closingSoon'), change, color: 'warning' }
        : { state: t('stores.open'), change, color: 'primary' };
    }
  }
}

export function spanText({ start, end }: MinuteSpan, t: TFunction): string {
  if (start === 0 && end === MINUTES_PER_DAY) return t('stores.allDay');
  const close = end === MINUTES_PER_DAY ? '24:00' : clockTime(end);
  return t(end > MINUTES_PER_DAY ? 'stores.spanOvernight' : 'stores.span', { open: clockTime(start), close });
}

/** A text cut to a length that a sentence or a map can hold. */
export function shortened(text: string, most = QUOTED_LETTERS): string {
  const letters = Array.from(text.slice(0, 2 * most + 1));
  return letters.length > most ? `${letters.slice(0, most).join('')}…` : text;
}
