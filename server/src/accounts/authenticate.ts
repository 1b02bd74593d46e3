import { HEADERS } from '@restaurant-coupon/core/contract/http';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { bearerToken } from '../http/guard';
import { invalidInput, type Refusal } from '../http/refusal';
import type { Caller } from './caller';
import type { Account } from './members';
import { signInRequired } from './refusals';
import { resumeSession } from './sessions';

export const MEMBER_SECURITY = [{ memberToken: [] }];
export const MEMBER_OR_GUEST_SECURITY = [...MEMBER_SECURITY, {}];

const deviceIdSchema = z.guid().toLowerCase().optional();

function badDeviceId(): Refusal {
  return invalidInput({
    [HEADERS.deviceId]: { ja: '端末のUUIDを送信してください', en: "Send the device's UUID" },
  });
}

export function deviceIdOf({ headers }: FastifyRequest): string | undefined {
  const { data, error } = deviceIdSchema.safeParse(headers[HEADERS.deviceId]);
  if (error) throw badDeviceId();
  return data;
}

export async function requireMember(context: ServerContext, request: FastifyRequest): Promise<Account> {
  const account = await resumeSession(context, bearerToken(request));
  if (!account) throw signInRequired();
  return account;
}

/** Undefined for a guest. A token that is sent and is no good is refused, never taken for a guest's. */
export async function optionalMember(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Account | undefined> {
  return request.headers.authorization ? requireMember(context, request) : undefined;
}

/** A member by token, a guest by device id, or a member on a device. */
export async function requireCaller(context: ServerContext, request: FastifyRequest): Promise<Caller> {
  const account = await optionalMember(context, request);
  const deviceId = deviceIdOf(request);
  const holder = account?.id ?? deviceId;
  if (!holder) throw badDeviceId();
  return { account, deviceId, holder };
}
