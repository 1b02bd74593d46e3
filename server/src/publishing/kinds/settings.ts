import { isDeepStrictEqual } from 'node:util';
import { MAX_YEN } from '@restaurant-coupon/core/contract/primitives';
import { byId, readDocuments } from '../../catalog/documents';
import { publish } from '../../catalog/publish';
import { settingsFrom, settingsSchema, type Setting, type Settings } from '../../catalog/settings';
import { BadCell } from '../cells/BadCell';
import { readLines, readList, writeLines, writeList } from '../cells/lists';
import { readChance, readYen, wholeNumber } from '../cells/numbers';
import { oneOf, readId, readPassage } from '../cells/text';
import { headingFinder, optional, required, spellingsOf, unlessBlank, type Column } from '../columns';
import type { ImportJob, Publisher } from '../job';
import { openTable, StaffFile } from '../staffFile';
import { writeCsv, type CsvValue } from '../table/csv';
import { BadFile } from '../table/grid';
import type { Table } from '../table/readTable';
import { unknownCoupon } from './coupons';

type Name = keyof Settings;

const MAX_DESSERT_LENGTH = 200;

function readBonusYen(text: string): number {
  const yen = readYen(text);
  if (yen === 0) throw new BadCell(`must be from 1 to ${MAX_YEN.toLocaleString('en')} yen`);
  return yen;
}

function readDesserts(text: string): string[] {
  const desserts = readList(text);
  if (desserts.some((dessert) => dessert.length > MAX_DESSERT_LENGTH)) {
    throw new BadCell(`has a dessert of more than ${MAX_DESSERT_LENGTH} characters`);
  }
  return desserts;
}

/** A blank value returns a setting to its default. */
function settingColumns({ context }: ImportJob): { [N in Name]-?: Column<Settings[N] | undefined, false> } {
  const readCouponId = (text: string): string => {
    const id = readId(text);
    if (!context.catalog.coupons.has(id)) throw new BadCell(unknownCoupon(id));
    return id;
  };
  // "なし" for the odds must not read as "the default", which is to give prizes.
  const setting = <Value>(
    read: (text: string) => Value,
    spellings: string,
  ): Column<Value | undefined, false> =>
    optional((text) => (text === '' ? undefined : read(text)), spellings);
  return {
    bonusStampYen: setting(readBonusYen, 'ボーナススタンプ金額'),
    lotteryOdds: setting(readChance, '当選確率'),
    lotteryCouponId: optional(unlessBlank(readCouponId), '抽選クーポンID'),
    lotteryValidDays: setting(
      wholeNumber(1, 365, /(日間?|days?)$/i),
      '当選クーポン有効日数 lottery.validDays',
    ),
    birthdayCouponId: optional(unlessBlank(readCouponId), '誕生日クーポンID'),
    dessertOptions: setting(readDesserts, 'デザート birthday.dessertOptions'),
    termsJa: setting(readPassage, '利用規約'),
    termsEn: setting(readPassage, '利用規約英語'),
    privacyJa: setting(readPassage, 'プライバシーポリシー'),
    privacyEn: setting(readPassage, 'プライバシーポリシー英語'),
    dataCredits: setting(readLines, 'データ出典'),
  };
}

function pairColumns(job: ImportJob): { name: Column<Name, true>; value: Column<string, true> } {
  return {
    name: required(oneOf<Name>(spellingsOf(settingColumns(job))), '項目 設定 設定項目 項目名 key setting'),
    value: { ...required((text) => text, '値 設定値 内容'), mayBeBlank: true },
  };
}

/** A row for each setting, under `name` and `value`. */
function readPairs(job: ImportJob, table: Table, published: boolean): Setting[] {
  const columns = settingColumns(job);
  const file = new StaffFile(job, table, pairColumns(job));
  file.refuseRepeats('name', ({ name }) => name);
  const settings = file.rows.flatMap((row) => {
    const { name, value } = row.values;
    if (name === undefined || value === undefined) return [];
    try {
      return [{ name, value: columns[name].read(value) }];
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      file.refuser(row)('value', `${name}: ${error.message}`);
      return [];
    }
  });
  file.accepted(published);
  return settings;
}

/** A column for each setting, as a JSON object has. */
function readRecord(job: ImportJob, table: Table, published: boolean): Setting[] {
  if (table.rows.length > 1) throw new BadFile('has a column for each setting, so it must have only one row');
  const [values = {}] = new StaffFile(job, table, settingColumns(job)).accepted(published);
  return Object.entries(values).map(([name, value]) => ({ name: name as Name, value }));
}

function written(name: Name, value: Settings[Name]): CsvValue {
  if (!Array.isArray(value)) return value;
  return name === 'dataCredits' ? writeLines(value) : writeList(value);
}

export const settings: Publisher = {
  importFile: async (job) => {
    const columns = settingColumns(job);
    const table = await openTable(job, { ...pairColumns(job), ...columns });
    const stored = byId(await readDocuments(job.context.db, 'settings'));
    const read = table.headings.some(headingFinder(columns)) ? readRecord : readPairs;
    const given = read(job, table, stored.size > 0);
    // An export lists the defaults too, and importing it must not pin them.
    const defaults = settingsFrom([]);
    const chosen = given.filter(
      ({ name, value }) =>
        stored.has(name) || (value !== undefined && !isDeepStrictEqual(value, defaults[name])),
    );
    const same = ({ name, value }: Setting): boolean =>
      isDeepStrictEqual(value ?? defaults[name], job.context.catalog.settings[name]);
    const documents = chosen.map((setting) =>
      same(setting) ? (stored.get(setting.name) ?? setting) : setting,
    );
    return { rows: given.length, ...(await publish(job.context, 'settings', documents, job.options)) };
  },
  exportCsv: (catalog) =>
    writeCsv(
      ['name', 'value'],
      settingsSchema.keyof().options.map((name) => [name, written(name, catalog.settings[name])]),
    ),
};
