import type { banquet as japanese } from '../ja/banquet';
import type { Translation } from '../translation';

export const banquet: Translation<typeof japanese> = {
  title: 'Banquet reservation',
};
