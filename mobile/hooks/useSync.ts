import { useEffect } from 'react';
import { watchForeground } from '@/services/foreground';
import { refreshResources } from '@/services/queryCache';
import { watchRadio } from '@/services/radio';
import { useRadioStore } from '@/stores/radioStore';
import { useConfig, useCoupons, useNews, useStores } from './useCatalog';

function onRadioChange(connected: boolean): void {
  if (connected === useRadioStore.getState().connected) return;
  useRadioStore.setState({ connected });
  if (connected) void refreshResources();
}

function onForegroundChange(inForeground: boolean): void {
  if (inForeground) void refreshResources();
}

/** Keeps the catalogue fresh whichever tab is open: at launch, on return, and when a signal is back. */
export function useSync(): void {
  useCoupons();
  useConfig();
  useNews();
  useStores();
  useEffect(() => watchRadio(onRadioChange), []);
  useEffect(() => watchForeground(onForegroundChange), []);
}
