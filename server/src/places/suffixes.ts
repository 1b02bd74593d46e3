/** The last letter of a name that says what kind of place it is, and how it can be read. */
const SUFFIX_READINGS: Record<string, readonly string[]> = {
  都: ['と'],
  府: ['ふ'],
  県: ['けん'],
  郡: ['ぐん'],
  市: ['し'],
  区: ['く'],
  町: ['ちょう', 'まち'],
  村: ['むら', 'そん'],
};

/** しぶや for 渋谷区 read しぶやく; nothing for a name with no suffix. */
export function stemOfReading(name: string, reading: string): string | undefined {
  const suffix = SUFFIX_READINGS[name.slice(-1)]?.find((ending) => reading.endsWith(ending));
  return suffix === undefined ? undefined : reading.slice(0, -suffix.length);
}
