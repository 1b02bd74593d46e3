import type { ImportedPlace } from '../importedPlace';

export function aPlace(changes: Partial<ImportedPlace> = {}): ImportedPlace {
  return {
    kind: 'station',
    name: '渋谷',
    kana: '',
    romaji: '',
    prefecture: '東京都',
    municipality: '',
    code: '',
    lat: 35.658,
    lng: 139.701,
    weight: 0,
    ...changes,
  };
}

const station = (prefecture: string, name: string, kana: string, lat: number, lng: number, weight: number) =>
  aPlace({ prefecture, name, kana, lat, lng, weight });

const neighbourhood = (area: string, name: string, kana: string, lat: number, lng: number, weight = 0) => {
  const [prefecture, municipality] = area.split(' ');
  return aPlace({ kind: 'neighbourhood', prefecture, municipality, name, kana, lat, lng, weight });
};

/** A small third layer with rough points, shaped like open data: some stations have no reading. */
export const OPEN_DATA: ImportedPlace[] = [
  aPlace({
    kind: 'ward',
    prefecture: '京都府',
    municipality: '京都市',
    name: '北区',
    lat: 35.04,
    lng: 135.754,
  }),
  aPlace({ kind: 'municipality', prefecture: '奈良県', name: '十津川村', lat: 33.99, lng: 135.79 }),
  aPlace({
    kind: 'municipality',
    prefecture: '奈良県',
    name: '若草市',
    kana: 'わかくさし',
    lat: 34.7,
    lng: 135.85,
  }),
  station('東京都', '渋谷', '', 35.658, 139.701, 5),
  station('東京都', '渋谷', '', 35.659, 139.702, 3),
  station('東京都', '日本橋', 'にほんばし', 35.682, 139.774, 3),
  station('大阪府', '日本橋', 'にっぽんばし', 34.667, 135.506, 3),
  station('大阪府', '梅田', 'うめだ', 34.703, 135.498, 2),
  station('大阪府', '大阪', 'おおさか', 34.702, 135.496, 4),
  station('大阪府', '新大阪', '', 34.733, 135.5, 4),
  station('福岡県', '博多駅', 'はかたえき', 33.59, 130.421, 5),
  station('北海道', 'すすきの', '', 43.056, 141.353, 2),
  station('神奈川県', '横浜', 'よこはま', 35.466, 139.622, 9),
  station('神奈川県', '弘明寺', 'ぐみょうじ', 35.424, 139.597, 1),
  station('兵庫県', '春日', 'かすが', 34.8, 135.1, 1),
  station('兵庫県', '春日', 'かすが', 35.17, 135.11, 2),
  neighbourhood('北海道 札幌市中央区', '南四条西', 'みなみ4じょうにし', 43.055, 141.35),
  neighbourhood('兵庫県 神戸市北区', '春日野', 'かすがの', 34.801, 135.101),
  neighbourhood('兵庫県 丹波市', '春日町黒井', 'かすがちょうくろい', 35.171, 135.108),
  neighbourhood('東京都 渋谷区', '渋谷', 'しぶや', 35.659, 139.706, 4),
  neighbourhood('東京都 渋谷区', '神南', 'じんなん', 35.665, 139.699, 2),
  neighbourhood('東京都 足立区', '梅田', 'うめだ', 35.767, 139.797, 8),
  neighbourhood('大阪府 大阪市北区', '梅田', 'うめだ', 34.7, 135.496, 3),
  neighbourhood('大阪府 大阪市北区', '茶屋町', 'ちゃやまち', 34.707, 135.499),
  neighbourhood('岡山県 倉敷市', '茶屋町', 'ちゃやまち', 34.577, 133.826),
  neighbourhood('神奈川県 横浜市青葉区', 'すすき野', 'すすきの', 35.575, 139.53, 3),
  neighbourhood('北海道 札幌市中央区', '北五条西', 'きた5じょうにし', 43.065, 141.335, 20),
  neighbourhood('静岡県 浜松市中区', '高林', 'たかばやし', 34.729, 137.731, 5),
  neighbourhood('埼玉県 北足立郡伊奈町', '大字小室', 'おおあざこむろ', 35.99, 139.62),
];
