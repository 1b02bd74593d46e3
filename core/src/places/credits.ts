import type { Bilingual } from '../text/language';

export interface DataCredit {
  text: Bilingual;
  url: string;
}

/** The sources of the place data that ships with the server. */
export const PLACE_DATA_CREDITS: readonly DataCredit[] = [
  {
    text: {
      ja: '地名の位置と人口：GeoNames（CC BY 4.0）のデータを加工して作成',
      en: 'Positions and populations of places: adapted from GeoNames (CC BY 4.0)',
    },
    url: 'https://www.geonames.org/',
  },
  {
    text: {
      ja: '地名、読みがな、郵便番号：日本郵便の郵便番号データを加工して作成',
      en: 'Place names, readings and postal codes: adapted from the postal code data of Japan Post',
    },
    url: 'https://www.post.japanpost.jp/zipcode/download.html',
  },
];
