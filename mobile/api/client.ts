import { HEADERS, refusalSchema } from '@restaurant-coupon/core/contract/http';
import { SECOND } from '@restaurant-coupon/core/time/japanTime';
import axios, { type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { API_URL } from '@/constants/server';
import { RefusedError, UnreachableError } from './errors';
import { clientHost } from './host';

export interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  params?: Record<string, string>;
  body?: unknown;
  /** Sends the device id, and the token if there is one. Public reads carry neither. */
  personal?: boolean;
  /** Sent in place of the current session's. */
  token?: string;
  idempotencyKey?: string;
  etag?: string;
  signal?: AbortSignal;
}

export const http = axios.create({ baseURL: API_URL, timeout: 15 * SECOND, validateStatus: null });

/** Resolves with a 2xx or 304 reply, and otherwise throws a RefusedError or an UnreachableError. */
export async function send(call: Call): Promise<AxiosResponse<unknown>> {
  const host = clientHost();
  const token = call.token ?? (call.personal ? host.token() : null);
  const headers = {
    'accept-language': host.language(),
    authorization: token && `Bearer ${token}`,
    'if-none-match': call.etag,
    [HEADERS.deviceId]: call.personal && host.deviceId(),
    [HEADERS.idempotencyKey]: call.idempotencyKey,
  };
  const { method, url, params, body, signal } = call;
  const sentAt = Date.now();
  const reply = await http
    .request<unknown>({ method, url, params, data: body, signal, headers })
    .catch((cause: unknown) => {
      throw new UnreachableError(`No reply from ${url}`, { cause });
    });

  const serverTime = Number(reply.headers[HEADERS.serverTime]);
  if (serverTime > 0) host.onServerTime(serverTime, sentAt);
  const refusal = reply.status >= 400 && reply.status < 500 && refusalSchema.safeParse(reply.data).data;
  if (refusal) {
    if (reply.status === 401 && token) host.onTokenRefused(token);
    throw new RefusedError(reply.status, refusal);
  }
  // Only our own server stamps its time, so this also turns away a portal's "200 OK".
  if (!(serverTime > 0 && reply.status < 400)) throw new UnreachableError(`${url} answered ${reply.status}`);
  return reply;
}

export function parseReply<T>(body: unknown, schema: ZodType<T>): T {
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw new UnreachableError('The reply is malformed', { cause: parsed.error });
  return parsed.data;
}

export async function request<T>(call: Call, schema: ZodType<T>): Promise<T> {
  return parseReply((await send(call)).data, schema);
}
