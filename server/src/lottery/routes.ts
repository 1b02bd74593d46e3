import { drawSchema, lotteryStatusSchema } from '@restaurant-coupon/core/contract/benefits';
import { MEMBER_OR_GUEST_SECURITY as security, requireCaller } from '../accounts/authenticate';
import { guard } from '../http/guard';
import { idempotent } from '../http/idempotency';
import type { Routes } from '../http/routes';
import { drawLottery, lotteryStatus } from './draws';

export const lotteryRoutes: Routes = (app, context) => {
  const callerOf = guard(app, (request) => requireCaller(context, request));

  app.get('/lottery', { schema: { security, response: { 200: lotteryStatusSchema } } }, (request) =>
    lotteryStatus(context, callerOf(request)),
  );

  app.post('/lottery/draw', { schema: { security, response: { 200: drawSchema } } }, (request) => {
    const caller = callerOf(request);
    return idempotent(context, request, caller.holder, (trx) => drawLottery(context, trx, caller));
  });
};
