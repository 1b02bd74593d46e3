import type { Place } from '@restaurant-coupon/core/contract/places';
import { importPlaces } from '../../places/importPlaces';
import { prefectureNamed } from '../../places/prefectures';
import { BadCell, quoted } from '../cells/BadCell';
import { wholeNumber } from '../cells/numbers';
import { oneOf, readCode, readLine } from '../cells/text';
import { optional, required, unlessBlank } from '../columns';
import type { ImportJob, ImportResult } from '../job';
import { StaffFile } from '../staffFile';
import { checkPoint, pointColumns } from './location';

const readKind = oneOf<Place['kind']>({
  prefecture: ['都道府県'],
  municipality: ['市区町村', '市町村', 'city'],
  ward: ['区', '行政区'],
  station: ['駅'],
  neighbourhood: ['neighborhood', '町名', '町域', '町字', '大字'],
});

function readPrefecture(text: string): string {
  const prefecture = prefectureNamed(readLine(text));
  if (!prefecture) throw new BadCell(`${quoted(text)} is not a prefecture`);
  return prefecture;
}

const columns = {
  kind: required(readKind, '種別 種類 区分'),
  name: required(readLine, '名称 地名 名前 駅名'),
  prefecture: required(readPrefecture, '都道府県 都道府県名'),
  ...pointColumns,
  kana: optional(unlessBlank(readLine), 'よみ 読み よみがな かな カナ ふりがな フリガナ'),
  romaji: optional(unlessBlank(readLine), 'ローマ字'),
  municipality: optional(unlessBlank(readLine), '市区町村 市区町村名 市町村'),
  code: optional(unlessBlank(readCode), 'コード 市区町村コード 団体コード'),
  weight: optional(unlessBlank(wholeNumber(0, 1_000_000_000)), '重み 人口'),
};

export async function importPlacesFile(job: ImportJob): Promise<ImportResult> {
  const file = await StaffFile.open(job, columns);
  for (const row of file.rows) checkPoint(row.values, file.refuser(row));
  const rows = file.accepted(true);
  return { rows: rows.length, ...(await importPlaces(job.context, rows, job.options)) };
}
