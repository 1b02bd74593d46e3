import type { BanquetInput, BanquetRequest } from '@restaurant-coupon/core/contract/banquets';
import type { OpeningSpan } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/form/Field';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/layout';
import { timeChoices } from './timeChoices';

interface Props {
  control: Control<BanquetInput, unknown, BanquetRequest>;
  hours: readonly OpeningSpan[];
}

export function TimeField({ control, hours }: Props): ReactElement {
  const { t } = useTranslation();
  const date = useWatch({ control, name: 'date' });
  const { field, fieldState } = useController({ control, name: 'time' });
  const label = t('banquet.time');
  if (date === '') return <Field label={label} hint={t('banquet.dateFirst')} />;
  const choices = [...timeChoices(hours, date, t)];
  return (
    <Field label={label} error={choices.length > 0 ? fieldState.error?.message : undefined}>
      {choices.length > 0 ? (
        <View role="radiogroup" aria-label={label} style={styles.times}>
          {choices.map(([time, words]) => (
            <Chip
              key={time}
              role="radio"
              label={words}
              selected={field.value === time}
              onPress={() => field.onChange(time)}
            />
          ))}
        </View>
      ) : (
        <Notice tone="warning" text={t('banquet.closed')} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  times: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
