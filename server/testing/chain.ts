import { randomUUID } from 'node:crypto';
import { japanIso } from '@restaurant-coupon/core/time/japanTime';
import { createTillKey } from '../src/till/keys';
import { aCoupon, aStore } from './fixtures';
import { type TestOptions, testServer } from './harness';

export const PASSWORD = 'correct horse';
export const STAGES = [5, 10].map((stampsRequired, index) => ({
  level: index + 1,
  stampsRequired,
  benefitTitle: '特典',
  couponId: 'stage',
}));

interface Sender {
  token?: string;
  device?: string;
  key?: string;
}

export const fifty = <T>(send: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: 50 }, (_, index) => send(index)));

/** How many replies had each refusal's code, or `ok`. */
export function tally(replies: { status: number; body: { code?: string } }[]) {
  const outcomes = replies.map(({ status, body }) => (status < 300 ? 'ok' : body.code));
  return Object.fromEntries(
    outcomes.map((outcome) => [outcome, outcomes.filter((other) => other === outcome).length]),
  );
}

/** A server with stores, stages and personal coupons, and the calls that phones and a till make to it. */
export async function testChain(options: TestOptions = {}) {
  const server = await testServer({
    stores: [aStore(), aStore({ id: 'S2' })],
    coupons: (['stage', 'lottery', 'birthday'] as const).map((kind) => aCoupon({ id: kind, kind })),
    stages: STAGES,
    settings: { lotteryOdds: 1, dessertOptions: ['プリン', 'アイス'] },
    ...options,
  });
  const till = { token: await createTillKey(server, 'S1') };

  async function call(route: string, { token, device, key }: Sender = {}, body?: object) {
    const [method, url] = route.split(' ') as ['GET', string];
    const headers = {
      'accept-language': 'en',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(device && { 'x-device-id': device }),
      ...(key && { 'idempotency-key': key }),
    };
    const reply = await server.app.inject({ method, url, headers, body });
    return { status: reply.statusCode, body: reply.body && reply.json() };
  }
  async function join(details: object = {}, device = randomUUID()) {
    const form = {
      email: `${randomUUID()}@example.com`,
      password: PASSWORD,
      nickname: 'はな',
      birthday: '1990-09-15',
    };
    const { body } = await call('POST /auth/signup', { device }, { ...form, ...details });
    return {
      id: body.member.id as string,
      email: body.member.email as string,
      token: body.token as string,
      device,
    };
  }
  const visit = ({ id }: { id: string }, billYen: number, changes: object = {}) =>
    call('POST /till/visits', till, {
      memberId: id,
      storeId: 'S1',
      billYen,
      visitedAt: japanIso(server.clock.now()),
      receiptId: randomUUID(),
      ...changes,
    });
  const voidReceipt = (receiptId: string) =>
    call('POST /till/visits/void', till, { storeId: 'S1', receiptId });
  const card = async (member: Sender) => (await call('GET /stamps', member)).body;
  const benefits = async (sender: Sender) => (await call('GET /benefits', sender)).body;
  const share = (member: Sender, count: number) => call('POST /share', member, { count });
  const claim = (member: Sender, code: string) => call('POST /share/claim', member, { code });
  return { ...server, till, call, join, visit, voidReceipt, card, benefits, share, claim };
}
