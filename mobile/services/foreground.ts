import { AppState } from 'react-native';

export function isInForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Calls back whenever the app enters or leaves the foreground, until the returned function is called. */
export function watchForeground(onChange: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}
