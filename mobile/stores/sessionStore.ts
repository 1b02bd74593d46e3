import { create } from 'zustand';
import { persistedStore } from './persistedStore';

interface SessionState {
  token: string | null;
  /** The server answered the token with a 401. */
  refused: boolean;
  /** The session ended with its account. */
  deleted: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, refused: false, deleted: false }));

/** While a deletion is unanswered, a 401 is its confirmation. */
export const useDeletionStore = persistedStore('deletion', 'member', { unanswered: false });
