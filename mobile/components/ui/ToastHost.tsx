import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors } from '@/constants/colors';
import { GUTTER, radius, shadows, spacing } from '@/constants/layout';
import { Text } from './Text';

const CLEAR_OF_BARS = 88;

const kinds: ToastConfig = {
  note: ({ text1, isVisible }) =>
    isVisible && (
      <View role="alert" aria-live="polite" style={styles.toast}>
        <Text variant="label" color="inverse">
          {text1}
        </Text>
      </View>
    ),
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={kinds} type="note" position="bottom" bottomOffset={bottom + CLEAR_OF_BARS} />;
}

const styles = StyleSheet.create({
  toast: {
    backgroundColor: colors.text,
    borderRadius: radius.md,
    boxShadow: shadows.floating,
    marginHorizontal: GUTTER,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
