import { create } from 'zustand';

interface SessionState {
  token: string | null;
  /** The server answered the token with a 401. */
  refused: boolean;
  /** The session ended with its account. */
  deleted: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, refused: false, deleted: false }));
