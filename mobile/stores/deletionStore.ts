import { persistedStore } from './persistedStore';

/** While a deletion of the account is unanswered, a 401 is its confirmation. */
export const useDeletionStore = persistedStore('deletion', 'member', { unanswered: false });
