import { banquetDates } from '@restaurant-coupon/core/banquets/schedule';
import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBanquetForm } from '@/hooks/useBanquetForm';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useToday } from '@/hooks/useNow';
import { BanquetSent } from './BanquetSent';
import { TimeField } from './TimeField';

export function BanquetForm({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const typing = useKeyboardOpen();
  const { form, write, unsaved, dropDraft } = useBanquetForm(store, today);
  const { control, formState, setFocus, submit } = form;
  const dates = banquetDates(today);

  if (write.result) return <BanquetSent store={store} request={write.result} />;
  // Fixed at the bottom, where a failure is always seen, unless a keyboard needs the room.
  const actions = (
    <>
      {Object.keys(formState.errors).length > 0 && !write.failure && (
        <Text variant="small" color="danger" centered>
          {t('banquet.check')}
        </Text>
      )}
      <SubmitButton label={t('banquet.send')} write={write} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('banquet.title')} footer={!typing && actions}>
      <Text variant="title">{store.name}</Text>
      <Text color="textSecondary">{t('banquet.intro')}</Text>
      {store.holidayNote !== '' && <Notice text={store.holidayNote} />}
      <DateField control={control} name="date" label={t('banquet.date')} {...dates} openAt={dates.min} />
      <TimeField control={control} hours={store.hours} />
      <TextField
        control={control}
        name="partySize"
        label={t('banquet.partySize')}
        hint={t('banquet.partyHint')}
        inputMode="numeric"
        onNext={() => setFocus('name')}
      />
      <TextField
        control={control}
        name="name"
        label={t('banquet.name')}
        autoComplete="name"
        onNext={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('banquet.phone')}
        inputMode="tel"
        autoComplete="tel"
        onNext={() => setFocus('note')}
      />
      <TextField control={control} name="note" label={t('banquet.note')} multiline />
      {typing && actions}
      <DiscardGuard unsaved={unsaved} onDiscard={dropDraft} />
    </Screen>
  );
}
