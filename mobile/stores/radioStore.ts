import { create } from 'zustand';

export const useRadioStore = create<{ connected: boolean }>(() => ({ connected: true }));
