import { foldReading, foldSpelling } from '@restaurant-coupon/core/text/fold';
import { BUNDLED_AREAS } from './bundled';
import { stemOfReading } from './suffixes';

const NAMES = new Map(
  BUNDLED_AREAS.filter(({ kind }) => kind === 'prefecture').flatMap(({ name, reading }) => {
    const stem = stemOfReading(name, reading);
    const forms = [name, foldSpelling(name), foldReading(reading)];
    if (stem) forms.push(foldSpelling(name.slice(0, -1)), foldReading(stem));
    return forms.map((form) => [form, name]);
  }),
);

/** 東京都 for 東京都, 東京 or Tokyo; nothing for what is not a prefecture. */
export function prefectureNamed(text: string): string | undefined {
  return NAMES.get(text) ?? NAMES.get(foldSpelling(text)) ?? NAMES.get(foldReading(text));
}
