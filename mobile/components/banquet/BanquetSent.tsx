import type { BanquetRequest } from '@restaurant-coupon/core/contract/banquets';
import type { Store } from '@restaurant-coupon/core/contract/catalog';
import { startOfDate } from '@restaurant-coupon/core/time/japanTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DoneScreen } from '@/components/form/DoneScreen';
import { useFormats } from '@/hooks/useLanguage';
import { timeChoices } from './timeChoices';

/** Repeats what was asked for, since the diner gets no other copy. */
export function BanquetSent({ store, request }: { store: Store; request: BanquetRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const { date, time, partySize } = request;
  const lines = [
    store.name,
    `${format.day(startOfDate(date))} ${timeChoices(store.hours, date, t).get(time) ?? time}`,
    t('banquet.people', { partySize }),
  ];
  return <DoneScreen title={t('banquet.title')} outcome={t('banquet.sent')} body={lines.join('\n')} />;
}
