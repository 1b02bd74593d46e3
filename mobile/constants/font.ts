export const FONT_FAMILY = 'Zen Kaku Gothic New';
