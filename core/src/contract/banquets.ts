import { z } from 'zod';
import { plainNumber } from '../text/typedNumber';
import { failsAs } from './fieldMessages';
import { idSchema } from './primitives';

const partySize = failsAs('partySize');
const guestName = failsAs('guestName');
const note = failsAs('note');
const typedCount = z
  .string()
  .overwrite(plainNumber)
  .regex(/^\d{1,3}$/, partySize)
  .transform(Number);

/** What holds for any store on any day. `banquetFaults` has the rules that depend on them. */
export const banquetRequestSchema = z.object({
  storeId: idSchema,
  date: z.iso.date(failsAs('banquetDate')),
  time: z
    .string(failsAs('banquetTime'))
    .overwrite(plainNumber)
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, failsAs('banquetTime')),
  partySize: z
    .union([z.number(partySize), typedCount], partySize)
    .pipe(z.int(partySize).min(2, partySize).max(100, partySize)),
  name: z
    .string(guestName)
    .trim()
    .regex(/^\P{Cc}{1,50}$/u, guestName),
  phone: z
    .string(failsAs('phone'))
    .overwrite(plainNumber)
    .regex(/^\(?\+?(\d[()-]{0,2}){9,14}\d$/, failsAs('phone')),
  note: z
    .string(note)
    .trim()
    .max(500, note)
    .regex(/^[\P{Cc}\t\r\n]*$/u, failsAs('invalid'))
    .default(''),
});
export type BanquetInput = z.input<typeof banquetRequestSchema>;
export type BanquetRequest = z.output<typeof banquetRequestSchema>;

export const banquetReceiptSchema = z.object({
  id: z.string(),
  status: z.enum(['sent', 'confirmed', 'declined']),
});
export type BanquetReceipt = z.infer<typeof banquetReceiptSchema>;
