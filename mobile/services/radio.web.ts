export function watchRadio(onChange: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  for (const change of ['online', 'offline']) addEventListener(change, report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
