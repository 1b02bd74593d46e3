import { zodResolver } from '@hookform/resolvers/zod';
import { banquetFaults } from '@restaurant-coupon/core/banquets/schedule';
import {
  type BanquetInput,
  type BanquetReceipt,
  type BanquetRequest,
  banquetRequestSchema,
} from '@restaurant-coupon/core/contract/banquets';
import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { CalendarDate } from '@restaurant-coupon/core/time/japanTime';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { requestBanquet } from '@/api/banquets';
import { useServerFieldErrors } from './useServerFieldErrors';
import { useWrite, type Write } from './useWrite';

interface BanquetForm {
  form: UseFormReturn<BanquetInput, unknown, BanquetRequest>;
  write: Write<BanquetRequest, BanquetReceipt>;
}

export function useBanquetForm(store: Store, today: CalendarDate): BanquetForm {
  const schema = banquetRequestSchema.superRefine((request, context) => {
    for (const [field, message] of Object.entries(banquetFaults(request, store.hours, today) ?? {})) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
  const form = useForm<BanquetInput, unknown, BanquetRequest>({
    resolver: zodResolver(schema),
    defaultValues: { storeId: store.id, date: '', time: '', partySize: '', name: '', phone: '', note: '' },
  });
  const write = useWrite(requestBanquet);
  useServerFieldErrors(form.setError, write.failure);
  return { form, write };
}
