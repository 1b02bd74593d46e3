import type { Entry } from './entry';
import { append } from './groups';

const NONE: readonly Entry[] = [];

/** Entries by folded name. Spellings and readings share it, since only readings are in Latin letters. */
export class NameIndex {
  /** Most names have one bearer, and an array for each would double the memory. */
  private readonly bearers = new Map<string, Entry | Entry[]>();
  /** Keys by their first letters, to find those that start alike without sorting them all. */
  private readonly byStart = new Map<number, string[]>();

  add(key: string, entry: Entry): void {
    if (key === '') return;
    const known = this.bearers.get(key);
    if (Array.isArray(known)) {
      if (known.at(-1) !== entry) known.push(entry);
    } else if (known) {
      if (known !== entry) this.bearers.set(key, [known, entry]);
    } else {
      this.bearers.set(key, entry);
      append(this.byStart, startOf(key), key);
    }
  }

  get(key: string): readonly Entry[] {
    const known = this.bearers.get(key);
    return Array.isArray(known) ? known : known ? [known] : NONE;
  }

  /** The bearers of longer names. A prefix under two Japanese or four Latin letters has none. */
  startingWith(prefix: string): Entry[] {
    const keys = this.byStart.get(startOf(prefix)) ?? [];
    return keys.filter((key) => key !== prefix && key.startsWith(prefix)).flatMap((key) => this.get(key));
  }
}

/** The first two Japanese or four Latin letters as one small number, which is far cheaper than a string. */
function startOf(key: string): number {
  const letters = Math.min(key.length, key.charCodeAt(0) < 0x80 ? 4 : 2);
  let start = 0;
  for (let at = 0; at < letters; at++) start = (start * 131 + key.charCodeAt(at)) & 0x3fffffff;
  return start;
}
