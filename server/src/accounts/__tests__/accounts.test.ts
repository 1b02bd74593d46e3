import { DAY, HOUR, MINUTE } from '@restaurant-coupon/core/time/japanTime';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { fifty, PASSWORD, tally, testChain } from '../../../testing/chain';
import { BANQUET } from '../../../testing/chainInUse';
import { runCli } from '../../../testing/program';
import { prune } from '../../housekeeping';
import { issueResetCode } from '../reset';

const FORM = { email: 'hana@example.com', password: PASSWORD, nickname: 'はなこ', birthday: '1990-03-15' };

test('sign-up, its retry, the locked birthday, sign-out and sign-in', async () => {
  const { call } = await testChain();
  expect((await call('POST /auth/signup', {}, { ...FORM, birthday: '2030-01-01' })).status).toBe(400);
  const { body: session } = await call('POST /auth/signup', { key: 'k' }, FORM);
  expect((await call('POST /auth/signup', { key: 'k' }, FORM)).body).toEqual(session);
  expect((await call('POST /auth/signup', {}, FORM)).body.code).toBe('email_taken');
  expect((await call('PATCH /me', session, { nickname: '花', birthday: '1990-01-01' })).status).toBe(400);
  await call('PATCH /me', session, { nickname: '花' });
  await call('POST /auth/signout', session);
  expect((await call('GET /me', session)).status).toBe(401);
  const again = await call('POST /auth/signin', {}, { ...FORM, email: ' Hana@Example.com ' });
  expect(again.body.member).toEqual({ ...session.member, nickname: '花' });
});

test('60 diners on one address sign up and draw within a minute', async () => {
  const { call, join } = await testChain();
  const draws = Array.from({ length: 60 }, async () => call('POST /lottery/draw', await join()));
  expect(tally(await Promise.all(draws))).toEqual({ ok: 60 });
});

test.each([FORM.email, 'nobody@example.com'])('guesses at %s are throttled alike', async (email) => {
  const { call, join } = await testChain();
  await join(FORM);
  const guess = { email, password: 'wrong guess', code: '00000000' };
  expect(tally(await fifty(() => call('POST /auth/signin', {}, guess)))).toEqual({
    wrong_credentials: 10,
    locked: 40,
  });
  expect(tally(await fifty(() => call('POST /auth/reset', {}, guess)))).toEqual({
    reset_code_invalid: 5,
    locked: 45,
  });
});

test('a staff code resets the password once and ends other sessions', async () => {
  const { call, join, variables } = await testChain({ now: new Date().toISOString() });
  const member = await join(FORM);
  const { stdout } = await runCli(['members', 'reset-code', 'HANA@example.com'], variables);
  const reset = { email: FORM.email, password: 'a new password', code: stdout.trim().split('\n').at(-1) };
  const { body: session } = await call('POST /auth/reset', {}, reset);
  const replies = [
    await call('GET /me', session),
    await call('GET /me', member),
    await call('POST /auth/reset', {}, reset),
    await call('POST /auth/signin', {}, reset),
  ];
  expect(replies.map(({ status }) => status)).toEqual([200, 401, 400, 200]);
});

test('a reset code works for an hour', async () => {
  const chain = await testChain();
  const member = await chain.join(FORM);
  for (const [wait, status] of [
    [HOUR, 400],
    [HOUR - 1, 200],
  ]) {
    const { code } = await issueResetCode(chain, member);
    chain.clock.advance(wait);
    expect((await chain.call('POST /auth/reset', {}, { ...FORM, code })).status).toBe(status);
  }
});

test('guesses at many accounts lock their network address, and no other', async () => {
  const { app, join, clock } = await testChain({ variables: { RATE_LIMIT_FACTOR: '0.05' } });
  await join(FORM);
  const signIn = async (body, remoteAddress = '192.0.2.1') =>
    (await app.inject({ method: 'POST', url: '/auth/signin', body, remoteAddress })).json();
  for (let guess = 0; guess < 5; guess++) {
    expect((await signIn({ ...FORM, email: `${guess}@example.com` })).code).toBe('wrong_credentials');
  }
  expect(await signIn(FORM)).toMatchObject({ code: 'locked', retryAt: '2027-03-01T12:15:00+09:00' });
  expect(await signIn(FORM, '192.0.2.2')).toHaveProperty('token');
  clock.advance(15 * MINUTE);
  expect(await signIn(FORM)).toHaveProperty('token');
});

test('staff delete a member by e-mail, once', async () => {
  const { call, join, variables } = await testChain();
  const [member, other] = [await join(FORM), await join()];
  const remove = () => runCli(['members', 'delete', ' Hana@example.com'], variables);
  expect(await remove()).toMatchObject({ status: 0, stdout: `Deleted member ${member.id}.\n` });
  expect([(await call('GET /me', member)).status, (await call('GET /me', other)).status]).toEqual([401, 200]);
  expect(await remove()).toMatchObject({ status: 1, stderr: expect.stringContaining('No member has') });
});

test('a session slides with use, and an idle one ends', async () => {
  const chain = await testChain();
  const member = await chain.join();
  for (const [days, status] of [
    [399, 200],
    [399, 200],
    [400, 401],
  ] as const) {
    chain.clock.advance(days * DAY);
    await prune(chain);
    expect((await chain.call('GET /me', member)).status).toBe(status);
  }
});

test('deletion leaves no personal detail in any table, and frees the e-mail', async () => {
  const { call, db, visit, benefits } = await testChain();
  const { body: session } = await call('POST /auth/signup', { key: 'k' }, FORM);
  await visit(session.member, 9000);
  await benefits(session);
  expect(
    (await call('POST /banquet', { ...session, key: 'b' }, { ...BANQUET, date: '2027-03-08' })).status,
  ).toBe(200);
  expect((await call('PUT /push-token', session, { token: 'push-me' })).status).toBe(204);
  await call('DELETE /me', session);
  expect((await call('GET /me', session)).status).toBe(401);
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    expect(JSON.stringify(rows)).not.toMatch(/hana@|はなこ|1990-03-15|push-me|argon2|幹事|0000-1234|個室/);
  }
  expect((await call('POST /auth/signup', { key: 'k' }, FORM)).body.member.id).not.toBe(session.member.id);
});
