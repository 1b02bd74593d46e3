import type { CalendarDate } from '../time/japanTime';

const MAX_AGE = 120;

/** The earliest date of birth that a sign-up accepts. */
export function earliestBirthday(today: CalendarDate): CalendarDate {
  return `${Number(today.slice(0, 4)) - MAX_AGE}-01-01`;
}

/** Today is refused: it is what an untouched date picker sends, and a birthday cannot be corrected. */
export function isPlausibleBirthday(birthday: CalendarDate, today: CalendarDate): boolean {
  return birthday >= earliestBirthday(today) && birthday < today;
}
