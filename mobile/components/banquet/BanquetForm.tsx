import { banquetDates } from '@restaurant-coupon/core/banquets/schedule';
import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBanquetForm } from '@/hooks/useBanquetForm';
import { useToday } from '@/hooks/useNow';
import { goBack } from '@/utils/navigation';
import { LeaveGuard } from './LeaveGuard';
import { TimeField } from './TimeField';

export function BanquetForm({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { form, write } = useBanquetForm(store, today);
  const {
    control,
    handleSubmit,
    formState: { isDirty, errors },
  } = form;
  const dates = banquetDates(today);

  if (write.result) {
    return (
      <Screen title={t('banquet.title')}>
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('banquet.sent')}
          body={store.name}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      </Screen>
    );
  }
  const footer = (
    <>
      {Object.keys(errors).length > 0 && !write.failure && (
        <Text variant="small" color="danger" centered>
          {t('banquet.check')}
        </Text>
      )}
      <SubmitButton
        label={t('banquet.send')}
        write={write}
        onPress={handleSubmit((request) => write.submit(request))}
      />
    </>
  );
  return (
    <Screen title={t('banquet.title')} footer={footer}>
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
      />
      <TextField control={control} name="name" label={t('banquet.name')} autoComplete="name" />
      <TextField
        control={control}
        name="phone"
        label={t('banquet.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField control={control} name="note" label={t('banquet.note')} multiline />
      <LeaveGuard active={isDirty} />
    </Screen>
  );
}
