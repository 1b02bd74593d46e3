import { banquetFaults } from '@restaurant-coupon/core/banquets/schedule';
import { banquetReceiptSchema, banquetRequestSchema } from '@restaurant-coupon/core/contract/banquets';
import { japanDate } from '@restaurant-coupon/core/time/japanTime';
import { MEMBER_OR_GUEST_SECURITY, optionalMember } from '../accounts/authenticate';
import { holdAccount } from '../accounts/members';
import { signInRequired } from '../accounts/refusals';
import { guard } from '../http/guard';
import { idempotent } from '../http/idempotency';
import { invalidInput, Refusal } from '../http/refusal';
import { type Routes, scoped } from '../http/routes';
import { requireTill, TILL_SECURITY } from '../till/keys';
import { listBanquets, listedBanquetSchema } from './list';

function noBanquets(): Refusal {
  return new Refusal(409, 'banquets_unavailable', {
    ja: 'この店舗では宴会予約を受け付けていません',
    en: 'This store does not take banquet requests',
  });
}

const dinerRoutes: Routes = (app, context) => {
  const memberOf = guard(app, (request) => optionalMember(context, request));
  const schema = {
    security: MEMBER_OR_GUEST_SECURITY,
    body: banquetRequestSchema,
    response: { 200: banquetReceiptSchema },
  };

  app.post('/banquet', { config: { limit: { perMinute: 60 } }, schema }, (request) => {
    const { body } = request;
    const memberId = memberOf(request)?.id;
    // The rules are checked inside, so that a retry after midnight still gets its first result.
    return idempotent(context, request, memberId ?? 'guest', async (trx) => {
      const createdAt = context.clock.now();
      const store = context.catalog.stores.get(body.storeId);
      if (!store?.banquetEnabled) throw noBanquets();
      const faults = banquetFaults(body, store.hours, japanDate(createdAt));
      if (faults) throw invalidInput(faults);
      if (memberId && !(await holdAccount(trx, memberId))) throw signInRequired();
      const { id, status } = await trx
        .insertInto('banquets')
        .values({ ...body, memberId, status: 'sent', createdAt })
        .returning(['id', 'status'])
        .executeTakeFirstOrThrow();
      return { id: String(id), status };
    });
  });
};

const storeRoutes: Routes = (app, context) => {
  const storeOf = guard(app, (request) => requireTill(context, request));
  const schema = { security: TILL_SECURITY, response: { 200: listedBanquetSchema.array() } };
  app.get('/till/banquets', { schema }, (request) => listBanquets(context, { store: storeOf(request) }));
};

export const banquetRoutes = scoped(dinerRoutes, storeRoutes);
