import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '@/constants/colors';
import { GUTTER, MAX_PAGE_WIDTH, spacing } from '@/constants/layout';
import { tabularDigits } from '@/constants/typography';
import { BothLanguages, ClerkText } from './ClerkText';

const SIDE_ROOM = 2 * (GUTTER + spacing.md);
const SHARE_OF_HEIGHT = 0.125;
/** A long code wraps sooner than be smaller than the price. */
const MIN_SIZE = 36;

/** The number that the clerk keys in, as large as the screen allows. */
export function TillCode({ code }: { code: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const emsWide = code.length * (/^[\d\s-]+$/.test(code) ? 0.68 : 0.8);
  const fitting = Math.min((Math.min(width, MAX_PAGE_WIDTH) - SIDE_ROOM) / emsWide, height * SHARE_OF_HEIGHT);
  const fontSize = Math.max(MIN_SIZE, Math.floor(fitting));
  return (
    <View style={styles.stub}>
      <BothLanguages variant="label" words={(t) => t('coupons.tillCode')} />
      <ClerkText
        variant="display"
        allowFontScaling={false}
        style={[tabularDigits, { fontSize, lineHeight: fontSize * 1.15 }]}
      >
        {code}
      </ClerkText>
    </View>
  );
}

const styles = StyleSheet.create({
  stub: {
    borderBottomColor: colors.black,
    borderBottomWidth: 2,
    padding: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
