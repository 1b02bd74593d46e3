import type { OpeningSpan } from '../contract/catalog';
import type { FieldError } from '../contract/fieldMessages';
import { MINUTES_PER_DAY, minutesOf, type MinuteSpan, spansOn } from '../stores/hours';
import { addDays, type CalendarDate, weekdayOf } from '../time/japanTime';

const MAX_DAYS_AHEAD = 90;
const STEP_MINUTES = 30;

export function banquetDates(today: CalendarDate): { min: CalendarDate; max: CalendarDate } {
  return { min: addDays(today, 1), max: addDays(today, MAX_DAYS_AHEAD) };
}

/** A store whose hours are unknown may be asked for any time, since it confirms by phone. */
function banquetSpans(hours: readonly OpeningSpan[], date: CalendarDate): MinuteSpan[] {
  return hours.length === 0 ? [{ start: 0, end: MINUTES_PER_DAY }] : spansOn(hours, weekdayOf(date));
}

/** The times to offer, in minutes after that date's midnight. Past 1440 is the night that follows. */
export function banquetTimes(hours: readonly OpeningSpan[], date: CalendarDate): number[] {
  const times: number[] = [];
  for (const { start, end } of banquetSpans(hours, date)) {
    for (let time = start; time < end; time += STEP_MINUTES - (time % STEP_MINUTES)) {
      // A clock time stands for its first occurrence.
      if (!times.includes(time - MINUTES_PER_DAY)) times.push(time);
    }
  }
  return times;
}

/** The error of each field that the calendar or the store's hours rule out. */
export function banquetFaults(
  { date, time }: { date: CalendarDate; time: string },
  hours: readonly OpeningSpan[],
  today: CalendarDate,
): Record<string, FieldError> | undefined {
  const { min, max } = banquetDates(today);
  if (date < min || date > max) return { date: 'banquetDate' };
  const isOpen = banquetSpans(hours, date).some(({ start, end }) =>
    [minutesOf(time), minutesOf(time) + MINUTES_PER_DAY].some((minute) => start <= minute && minute < end),
  );
  return isOpen ? undefined : { time: 'banquetTime' };
}
