import {
  memberSchema,
  passwordResetSchema,
  profileChangeSchema,
  pushTokenSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@restaurant-coupon/core/contract/accounts';
import { bearerToken, guard } from '../http/guard';
import { idempotent } from '../http/idempotency';
import { type Routes, scoped } from '../http/routes';
import {
  deviceIdOf,
  MEMBER_OR_GUEST_SECURITY,
  MEMBER_SECURITY as security,
  requireCaller,
  requireMember,
} from './authenticate';
import { deleteAccount } from './deletion';
import { profileOf } from './members';
import { hashPassword } from './passwords';
import { savePushToken } from './pushTokens';
import { resetPassword } from './reset';
import { closeSession, openSession } from './sessions';
import { signIn } from './signIn';
import { createAccount } from './signUp';

const entryRoutes: Routes = (app, context) => {
  // Each of these hashes a password. The limit is twice what a full restaurant on one Wi-Fi needs.
  const config = { limit: { perMinute: 120 } };
  const response = { 200: sessionSchema };

  app.post('/auth/signup', { config, schema: { body: signUpSchema, response } }, async (request) => {
    const deviceId = deviceIdOf(request);
    const passwordHash = await hashPassword(request.body.password);
    return idempotent(context, request, request.body.email, async (trx) => {
      const now = context.clock.now();
      return openSession(trx, await createAccount(trx, request.body, passwordHash, now), deviceId, now);
    });
  });

  app.post('/auth/signin', { config, schema: { body: signInSchema, response } }, (request) =>
    signIn(context, request, request.body),
  );

  app.post('/auth/reset', { config, schema: { body: passwordResetSchema, response } }, (request) =>
    resetPassword(context, request, request.body),
  );
};

const memberRoutes: Routes = (app, context) => {
  const memberOf = guard(app, (request) => requireMember(context, request));
  const response = { 200: memberSchema };

  app.post('/auth/signout', { schema: { security } }, async (request, reply) => {
    await closeSession(context, bearerToken(request), deviceIdOf(request));
    return reply.code(204).send();
  });

  app.get('/me', { schema: { security, response } }, (request) => profileOf(memberOf(request)));

  app.patch('/me', { schema: { security, body: profileChangeSchema, response } }, async (request) => {
    const account = memberOf(request);
    await context.db
      .updateTable('members')
      .set(request.body)
      .where('id', '=', account.id)
      .where('deleted', '=', 0)
      .execute();
    return profileOf({ ...account, ...request.body });
  });

  app.delete('/me', { schema: { security } }, async (request, reply) => {
    await deleteAccount(context, memberOf(request));
    return reply.code(204).send();
  });
};

const pushRoutes: Routes = (app, context) => {
  const callerOf = guard(app, (request) => requireCaller(context, request));
  const schema = { security: MEMBER_OR_GUEST_SECURITY, body: pushTokenSchema };

  app.put('/push-token', { schema }, async (request, reply) => {
    await savePushToken(context, callerOf(request), request.body.token);
    return reply.code(204).send();
  });
};

export const accountRoutes = scoped(entryRoutes, memberRoutes, pushRoutes);
