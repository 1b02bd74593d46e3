import type { Coupon } from '@restaurant-coupon/core/contract/catalog';
import type { Catalog } from '../../catalog/catalog';
import { lostZeros, quoted } from '../cells/BadCell';
import { keptIfSame, readEnd, readStart, writeEnd, writeStart } from '../cells/dates';
import { readIdList, writeList } from '../cells/lists';
import { readDiscount, readPrice } from '../cells/numbers';
import {
  oneOf,
  readCode,
  readId,
  readLine,
  readPassage,
  readPictureName,
  withoutLeadingZeros,
} from '../cells/text';
import { optional, PICTURE_HEADINGS, required, unlessBlank } from '../columns';
import { listPublisher } from './listKind';

const readKind = oneOf<Coupon['kind']>({
  regular: ['通常', '一般', '通常クーポン'],
  lottery: ['抽選', 'くじ', '抽選クーポン'],
  birthday: ['誕生日', 'バースデー', '誕生日クーポン'],
  stage: ['ステージ', 'スタンプ', 'ステージ特典'],
});

const columns = {
  id: required(readId, 'クーポンID クーポン管理番号 管理番号 couponId'),
  title: required(readLine, 'タイトル クーポン名 件名'),
  productName: required(readLine, '商品名 対象商品 商品 product'),
  discountYen: required(readDiscount, '割引額 値引額 値引き額 割引金額 値引金額 割引 値引 値引き discount'),
  priceYen: required(readPrice, '割引後価格 値引後価格 値引き後価格 クーポン価格 価格 税込価格 price'),
  validFrom: required(readStart, '開始日 開始日時 開始 利用開始日 有効開始日 有効期間開始'),
  validUntil: required(readEnd, '終了日 終了日時 終了 有効期限 利用期限 利用終了日 有効終了日 有効期間終了'),
  terms: optional(readPassage, '利用条件 ご利用条件 条件 注意事項'),
  excludedStoreIds: optional(
    readIdList,
    '対象外店舗 除外店舗 対象外店舗ID 除外店舗ID 利用不可店舗 excludedStores',
  ),
  kind: optional(unlessBlank(readKind), '種別 種類 区分 クーポン種別'),
  tillCode: optional(unlessBlank(readCode), 'レジ番号 レジコード POSコード クーポン番号'),
  imageUrl: optional(unlessBlank(readPictureName), PICTURE_HEADINGS),
};

export function unknownCoupon(id: string): string {
  return `no coupon has the id ${quoted(id)}: import the coupons first`;
}

/** What would be left without its coupon. */
function userOf(couponId: string, { stages, settings }: Catalog): string | undefined {
  const stage = stages.find((candidate) => candidate.couponId === couponId);
  if (stage) return `stage ${stage.level}`;
  const setting = (['lotteryCouponId', 'birthdayCouponId'] as const).find(
    (name) => settings[name] === couponId,
  );
  return setting && `the setting ${setting}`;
}

export const coupons = listPublisher({
  kind: 'coupons',
  columns,
  key: 'id',
  published: (catalog) => [...catalog.coupons.values()],
  pictureUse: 'illustration',
  checkRow: ({ validFrom, validUntil, excludedStoreIds = [], tillCode }, refuse, { catalog, before }) => {
    if (validFrom && validUntil && Date.parse(validUntil) < Date.parse(validFrom)) {
      refuse('validUntil', `ends (${writeEnd(validUntil)}) before it starts (${writeStart(validFrom)})`);
    }
    // A store that has since been withdrawn may stay on the coupon, in case it reopens.
    const unknown = excludedStoreIds.filter(
      (id) => !catalog.stores.has(id) && !before?.excludedStoreIds.includes(id),
    );
    if (unknown.length > 0) {
      refuse(
        'excludedStoreIds',
        `no store has the id ${unknown.map(quoted).join(' or ')}: import the stores first`,
      );
    }
    if (
      before?.tillCode &&
      tillCode !== before.tillCode &&
      tillCode === withoutLeadingZeros(before.tillCode)
    ) {
      refuse('tillCode', lostZeros(tillCode, before.tillCode));
    }
  },
  checkFile: (file, left, { context, options }) => {
    for (const { id } of options.replace ? left : []) {
      const user = userOf(id, context.catalog);
      if (user)
        file.refuseAll(
          `--replace would withdraw ${quoted(id)}, which ${user} gives: keep its row, or change that first`,
        );
    }
  },
  build: (values, { before, picture }) => ({
    id: values.id,
    title: values.title,
    productName: values.productName,
    discountYen: values.discountYen,
    priceYen: values.priceYen,
    terms: values.terms ?? before?.terms ?? '',
    excludedStoreIds: values.excludedStoreIds ?? before?.excludedStoreIds ?? [],
    validFrom: keptIfSame(values.validFrom, before?.validFrom),
    validUntil: keptIfSame(values.validUntil, before?.validUntil),
    // A blank cell must not hand a prize to every diner.
    kind: values.kind ?? before?.kind ?? 'regular',
    tillCode: 'tillCode' in values ? values.tillCode : before?.tillCode,
    imageUrl: picture.imageUrl,
    thumbnailUrl: picture.thumbnailUrl,
  }),
  write: (coupon) => ({
    ...coupon,
    validFrom: writeStart(coupon.validFrom),
    validUntil: writeEnd(coupon.validUntil),
    excludedStoreIds: writeList(coupon.excludedStoreIds),
  }),
});
