import { z } from 'zod';
import { instantSchema } from './primitives';

export const HEADERS = {
  deviceId: 'x-device-id',
  idempotencyKey: 'idempotency-key',
  /** The server's clock in epoch milliseconds, on every reply. */
  serverTime: 'x-server-time',
} as const;

export const refusalSchema = z.object({
  code: z.string(),
  /** Worded by `Accept-Language`, and fit to show. */
  message: z.string(),
  /** A message for each field at fault. */
  fields: z.record(z.string(), z.string()).optional(),
  retryAt: instantSchema.optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
