import generated from './postal.generated.json';

export interface PostalDistrict {
  postalCode: string;
  /** The code of its ward, or else of its municipality. */
  areaCode: string;
  /** Empty for a code that covers the rest of a municipality. */
  name: string;
}

/**
 * The districts that one post office serves in one area, as a text such as `0002渋谷/0041神南`, which loads
 * many times faster than a row each.
 */
export type PostalRow = [postOffice: string, areaCode: string, districts: string];

export const DISTRICT_SEPARATOR = '/';
export const POST_OFFICE_DIGITS = 3;
const LOCAL_DIGITS = 4;
/** Large offices have codes of their own, such as 163-8001, which are not in the data. */
const OFFICE_CODE = /^\d{3}8/;

export const POSTAL_ROWS = generated.districts as PostalRow[];

/** The office towers that have a code for each floor. A tower's name starts with its district's. */
export const TOWERS: readonly PostalDistrict[] = generated.towers;

export function districtsIn([postOffice, areaCode, districts]: PostalRow): PostalDistrict[] {
  return districts.split(DISTRICT_SEPARATOR).map((text) => ({
    areaCode,
    postalCode: postOffice + text.slice(0, LOCAL_DIGITS),
    name: text.slice(LOCAL_DIGITS),
  }));
}

/** The districts of a code. For a large office's own code, only the area that its post office serves. */
export function lookUpPostalCode(code: string): PostalDistrict[] {
  const office = code.slice(0, POST_OFFICE_DIGITS);
  const served = [
    ...POSTAL_ROWS.filter((row) => row[0] === office).flatMap(districtsIn),
    ...TOWERS.filter(({ postalCode }) => postalCode.startsWith(office)),
  ];
  const districts = served.filter(({ postalCode }) => code.startsWith(postalCode));
  if (districts.length > 0 || !OFFICE_CODE.test(code)) return districts;
  return served.slice(0, 1).map((district) => ({ ...district, name: '' }));
}
