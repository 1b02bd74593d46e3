import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { typography } from '@/constants/typography';
import type { DateInputProps } from './dateInputProps';
import { controlStyles } from './Field';

export function DateInput({ label, value, invalid, onChange, min, max }: DateInputProps): ReactElement {
  return (
    <View style={[controlStyles.box, invalid && controlStyles.invalid]}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        style={inputStyle}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  alignSelf: 'stretch',
  background: 'none',
  border: 0,
  borderRadius: radius.lg,
  color: colors.text,
  flex: 1,
  fontFamily: typography.input.fontFamily,
  fontSize: typography.input.fontSize,
  minWidth: 0,
  outlineColor: colors.primary,
  padding: `0 ${spacing.lg}px`,
};
