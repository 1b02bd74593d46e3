import { Platform, type TextStyle } from 'react-native';
import { FONT_FAMILY } from './font';

// A browser draws in its own font until ours has loaded.
const fontFamily = Platform.select({ web: `"${FONT_FAMILY}", sans-serif`, default: FONT_FAMILY });

function style(fontSize: number, lineHeight: number, fontWeight: '400' | '700'): TextStyle {
  return { fontFamily, fontSize, lineHeight, fontWeight };
}

export const typography = {
  display: style(32, 40, '700'),
  hero: style(24, 32, '700'),
  pageTitle: style(22, 30, '700'),
  title: style(20, 28, '700'),
  heading: style(18, 26, '700'),
  /** 16 or more, or mobile Safari zooms into the field. */
  input: style(16, 22, '400'),
  bodyStrong: style(15, 22, '700'),
  body: style(15, 24, '400'),
  label: style(13, 18, '700'),
  small: style(13, 20, '400'),
  captionStrong: style(11, 16, '700'),
  caption: style(11, 16, '400'),
};

export type TextVariant = keyof typeof typography;

/** Codes and clocks use the system font, whose digits all have one width. */
export const tabularDigits: TextStyle = {
  fontFamily: Platform.select({ android: 'sans-serif', default: 'System' }),
  fontVariant: ['tabular-nums'],
};
