import {
  benefitSchema,
  benefitUseSchema,
  dessertChoiceSchema,
} from '@restaurant-coupon/core/contract/benefits';
import { z } from 'zod';
import { MEMBER_OR_GUEST_SECURITY as security, requireCaller } from '../accounts/authenticate';
import { guard } from '../http/guard';
import type { Routes } from '../http/routes';
import { listBenefits } from './list';
import { chooseDessert, markUsed } from './use';

export const benefitRoutes: Routes = (app, context) => {
  const callerOf = guard(app, (request) => requireCaller(context, request));
  const oneBenefit = { security, params: z.object({ id: z.string() }), response: { 200: benefitSchema } };

  app.get('/benefits', { schema: { security, response: { 200: z.array(benefitSchema) } } }, (request) =>
    listBenefits(context, callerOf(request)),
  );

  app.patch('/benefits/:id', { schema: { ...oneBenefit, body: dessertChoiceSchema } }, (request) =>
    chooseDessert(context, callerOf(request), request.params.id, request.body.chosenDessert),
  );

  app.post('/benefits/:id/use', { schema: { ...oneBenefit, body: benefitUseSchema.nullish() } }, (request) =>
    markUsed(context, callerOf(request), request.params.id, request.body ?? {}),
  );
};
