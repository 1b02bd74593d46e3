import { chain } from './chain';

export const colors = {
  ...chain.colors,
  background: '#FFFFFF',
  surface: '#F8F9FA',
  border: '#E8E5DC',
  inputBorder: '#8C8A84',
  text: '#1A1A18',
  textSecondary: '#5F5E5A',
  /** Text and icons on a dark or coloured ground. */
  inverse: '#FFFFFF',
  black: '#000000',
  danger: '#B3261E',
  dangerTint: '#FCEBEB',
  warning: '#7A4A00',
  warningTint: '#FAEEDA',
  star: '#B86E00',
  skeleton: '#ECEBE7',
  scrim: 'rgba(0, 0, 0, 0.5)',
  glaze: 'rgba(255, 255, 255, 0.16)',
} as const;

export type ColorName = keyof typeof colors;
