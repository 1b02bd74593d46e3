import { banquetTimes } from '@restaurant-coupon/core/banquets/schedule';
import type { BanquetInput, BanquetRequest } from '@restaurant-coupon/core/contract/banquets';
import type { OpeningSpan } from '@restaurant-coupon/core/contract/catalog';
import { clockTime, MINUTES_PER_DAY } from '@restaurant-coupon/core/stores/hours';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/form/Field';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/layout';

interface Props {
  control: Control<BanquetInput, unknown, BanquetRequest>;
  hours: readonly OpeningSpan[];
}

export function TimeField({ control, hours }: Props): ReactElement {
  const { t } = useTranslation();
  const date = useWatch({ control, name: 'date' });
  const { field, fieldState } = useController({ control, name: 'time' });
  const times = date ? banquetTimes(hours, date) : [];
  return (
    <Field
      label={t('banquet.time')}
      hint={date ? undefined : t('banquet.dateFirst')}
      error={fieldState.error?.message}
    >
      {date !== '' && times.length === 0 && <Notice tone="warning" text={t('banquet.closed')} />}
      {times.length > 0 && (
        <View role="radiogroup" aria-label={t('banquet.time')} style={styles.times}>
          {times.map((minutes) => {
            const time = clockTime(minutes);
            const label = minutes < MINUTES_PER_DAY ? time : t('banquet.nextDay', { time });
            return (
              <Chip
                key={minutes}
                role="radio"
                label={label}
                selected={field.value === time}
                onPress={() => field.onChange(time)}
              />
            );
          })}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  times: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
