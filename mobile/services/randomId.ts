import { randomBytes } from './randomBytes';

/** A version 4 UUID. Browsers withhold `randomUUID` from a page served over plain HTTP. */
export function randomId(): string {
  const bytes = randomBytes(36);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, index: number) =>
    ((bytes[index] ?? 0) % 16).toString(16),
  );
}
