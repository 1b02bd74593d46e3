import { banquetTimes } from '@restaurant-coupon/core/banquets/schedule';
import type { OpeningSpan } from '@restaurant-coupon/core/contract/catalog';
import { clockTime, MINUTES_PER_DAY } from '@restaurant-coupon/core/stores/hours';
import type { CalendarDate } from '@restaurant-coupon/core/time/japanTime';
import type { TFunction } from 'i18next';

/** Each time that can be asked for on that date, and its label. */
export function timeChoices(
  hours: readonly OpeningSpan[],
  date: CalendarDate,
  t: TFunction,
): Map<string, string> {
  return new Map(
    banquetTimes(hours, date).map((minutes) => {
      const time = clockTime(minutes);
      return [time, minutes < MINUTES_PER_DAY ? time : t('banquet.nextDay', { time })];
    }),
  );
}
