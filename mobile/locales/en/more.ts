import type { more as japanese } from '../ja/more';
import type { Translation } from '../translation';

export const more: Translation<typeof japanese> = {
  title: 'More',
};
