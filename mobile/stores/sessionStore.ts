import { create } from 'zustand';

interface SessionState {
  token: string | null;
  /** The server answered the token with a 401. */
  refused: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, refused: false }));
