import type { ReactElement } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, colors } from '@/constants/colors';
import { type TextVariant, typography } from '@/constants/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="standard"
      textBreakStrategy={centered ? 'balanced' : undefined}
      {...rest}
      style={[variants[variant], inks[color], centered && styles.centered, style]}
    />
  );
}

const variants = StyleSheet.create(typography);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  // Japanese may break anywhere, which would leave one character alone on a centred line.
  centered: {
    textAlign: 'center',
    ...Platform.select({ web: { maxWidth: '100%', textWrapStyle: 'balance', wordBreak: 'auto-phrase' } }),
  },
});
