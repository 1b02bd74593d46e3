import type { stamps as japanese } from '../ja/stamps';
import type { Translation } from '../translation';

export const stamps: Translation<typeof japanese> = {
  title: 'Stamps',
};
