import type { account as japanese } from '../ja/account';
import type { Translation } from '../translation';

export const account: Translation<typeof japanese> = {
  title: 'Account',
};
