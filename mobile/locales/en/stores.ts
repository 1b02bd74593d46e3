import type { stores as japanese } from '../ja/stores';
import type { Translation } from '../translation';

export const stores: Translation<typeof japanese> = {
  title: 'Stores',
};
