import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useFormats, useLanguage } from '@/hooks/useLanguage';
import type { DateInputProps } from './dateInputProps';
import { controlStyles } from './Field';

// The picker works in the phone's own zone. A date goes in and comes out by its local fields, so it never shifts.
const localTime = (date: string, time: string): Date => parseISO(`${date}T${time}`);

export function DateInput({
  label,
  value,
  invalid,
  onChange,
  min,
  max,
  openAt,
}: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const shown = value ? format.date(value) : t('common.chooseDate');
  const toggle = (): void => {
    Keyboard.dismiss();
    setOpen(!open);
  };
  const accept = (): void => {
    onChange(value || openAt);
    setOpen(false);
  };
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        aria-expanded={open}
        onPress={toggle}
        style={[controlStyles.box, styles.box, invalid && controlStyles.invalid]}
      >
        <Text variant="input" color={value ? 'text' : 'textSecondary'} style={styles.shown}>
          {shown}
        </Text>
        <Icon name="calendar-outline" color="textSecondary" />
      </Touchable>
      {open && (
        <>
          <DatePicker
            mode="date"
            theme="light"
            locale={language}
            date={localTime(value || openAt, '12:00')}
            minimumDate={localTime(min, '00:00')}
            maximumDate={localTime(max, '23:59')}
            onDateChange={(picked) => onChange(lightFormat(picked, 'yyyy-MM-dd'))}
            style={styles.picker}
          />
          <Button label={t('common.done')} variant="secondary" compact onPress={accept} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.lg },
  shown: { flex: 1 },
  picker: { alignSelf: 'center' },
});
