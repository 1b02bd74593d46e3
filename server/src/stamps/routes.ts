import {
  claimResultSchema,
  claimSchema,
  openShareSchema,
  shareRequestSchema,
  stampCardSchema,
} from '@restaurant-coupon/core/contract/stamps';
import { MEMBER_SECURITY as security, requireMember } from '../accounts/authenticate';
import { guard } from '../http/guard';
import { idempotent } from '../http/idempotency';
import type { Routes } from '../http/routes';
import { claimShare } from './claim';
import { cancelShare, issueShare } from './share';
import { cardView } from './view';

export const stampRoutes: Routes = (app, context) => {
  const memberIdOf = guard(app, async (request) => (await requireMember(context, request)).id);

  app.get('/stamps', { schema: { security, response: { 200: stampCardSchema } } }, (request) =>
    cardView(context, memberIdOf(request)),
  );

  app.post(
    '/share',
    { schema: { security, body: shareRequestSchema, response: { 200: openShareSchema } } },
    (request) => {
      const memberId = memberIdOf(request);
      return idempotent(context, request, memberId, (trx) =>
        issueShare(context, trx, memberId, request.body.count),
      );
    },
  );

  app.delete('/share', { schema: { security } }, async (request, reply) => {
    const memberId = memberIdOf(request);
    await idempotent(context, request, memberId, (trx) => cancelShare(context, trx, memberId));
    return reply.code(204).send();
  });

  app.post(
    '/share/claim',
    { schema: { security, body: claimSchema, response: { 200: claimResultSchema } } },
    (request) => claimShare(context, request, memberIdOf(request), request.body.code),
  );
};
