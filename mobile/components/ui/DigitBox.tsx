import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { tabularDigits } from '@/constants/typography';
import { Text } from './Text';

/** A running clock or countdown. */
export function DigitBox({ digits }: { digits: string }): ReactElement {
  return (
    <View role="timer" style={styles.box}>
      <Text variant="hero" color="inverse" maxFontSizeMultiplier={1.1} style={tabularDigits}>
        {digits}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignSelf: 'center',
    backgroundColor: colors.text,
    borderRadius: radius.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
