import type { Bilingual } from '../text/language';

interface DataCredit {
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
  {
    text: {
      ja: '駅と路線：駅データ.jp のデータを加工して作成',
      en: 'Stations and railways: adapted from ekidata.jp',
    },
    url: 'https://ekidata.jp/',
  },
  {
    text: {
      ja: '駅名と町名の読みがな：IPADIC（© 奈良先端科学技術大学院大学）',
      en: 'Readings of stations and districts: IPADIC, © Nara Institute of Science and Technology',
    },
    url: 'https://github.com/taku910/mecab/blob/master/mecab-ipadic/COPYING',
  },
];
