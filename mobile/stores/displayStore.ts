import { create } from 'zustand';

/** How many screens meant for a clerk are in front. Nothing may navigate away from one. */
export const useDisplayStore = create<{ openCount: number }>(() => ({ openCount: 0 }));
