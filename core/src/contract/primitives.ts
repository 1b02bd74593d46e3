import { z } from 'zod';

export const MAX_ID_LENGTH = 64;
export const MAX_YEN = 10_000_000;

/** An id that staff choose. It appears in addresses, so it has no spaces, slashes or URL syntax. */
export const idSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/^[^\s\p{Cc}/\\?#%.][^\s\p{Cc}/\\?#%]*$/u);

export const instantSchema = z.iso.datetime({ offset: true });
export const calendarDateSchema = z.iso.date();
/** `HH:mm`, with `24:00` for the end of a day. */
export const timeOfDaySchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);
export const yenSchema = z.int().min(0).max(MAX_YEN);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const webUrlSchema = z.string().regex(/^https?:\/\/\S+$/i);
/** An http(s) URL, or a path on our own server such as `/pictures/…`. */
export const pictureUrlSchema = z.string().regex(/^(https?:\/\/|\/(?!\/))\S+$/i);
