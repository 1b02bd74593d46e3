import { banquetFaults } from '@restaurant-coupon/core/banquets/schedule';
import {
  type BanquetInput,
  type BanquetRequest,
  banquetRequestSchema,
} from '@restaurant-coupon/core/contract/banquets';
import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { CalendarDate } from '@restaurant-coupon/core/time/japanTime';
import { useEffect, useState } from 'react';
import { requestBanquet } from '@/api/banquets';
import { drafts } from '@/services/drafts';
import { useWrite, type Write } from './useWrite';
import { useWriteForm, type WriteForm } from './useWriteForm';

const BLANK = { date: '', time: '', partySize: '', name: '', phone: '', note: '' };

interface BanquetForm {
  form: WriteForm<BanquetInput, BanquetRequest>;
  /** Its result is the request that the server took. */
  write: Write<BanquetRequest, BanquetRequest>;
  unsaved: boolean;
  dropDraft: () => void;
}

export function useBanquetForm(store: Store, today: CalendarDate): BanquetForm {
  const schema = banquetRequestSchema.superRefine((request, context) => {
    for (const [field, message] of Object.entries(banquetFaults(request, store.hours, today) ?? {})) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
  const draftKey = `banquet.${store.id}`;
  const [draft] = useState(() => JSON.parse(drafts.getItem(draftKey) ?? 'null') as BanquetInput | null);
  const dropDraft = (): void => drafts.removeItem(draftKey);
  const write = useWrite(async (request: BanquetRequest, idempotencyKey) => {
    await requestBanquet(request, idempotencyKey);
    dropDraft();
    return request;
  });
  const form = useWriteForm(schema, draft ?? { ...BLANK, storeId: store.id }, write);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => drafts.setItem(draftKey, JSON.stringify(values)),
      }),
    [subscribe, draftKey],
  );
  return { form, write, unsaved: form.formState.isDirty || draft !== null, dropDraft };
}
