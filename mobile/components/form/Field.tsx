import { fieldMessage, isFieldError } from '@restaurant-coupon/core/contract/fieldMessages';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { CONTROL_HEIGHT, radius, spacing } from '@/constants/layout';
import { useLanguage } from '@/hooks/useLanguage';

interface Props {
  label: string;
  hint?: string;
  /** A schema's error key, or the server's own words. */
  error?: string;
  children?: ReactNode;
}

/** A form control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: Props): ReactElement {
  const language = useLanguage();
  const note = error && isFieldError(error) ? fieldMessage(error, language) : (error ?? hint);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {note !== undefined && (
        <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'danger' : 'textSecondary'}>
          {note}
        </Text>
      )}
    </View>
  );
}

export const controlStyles = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: radius.lg,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: CONTROL_HEIGHT,
  },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
