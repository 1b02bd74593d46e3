import type { Coupon, NewsItem, Store } from '@restaurant-coupon/core/contract/catalog';

export function aStore(changes: Partial<Store> = {}): Store {
  return {
    id: 'S1',
    name: '新宿店',
    kana: 'シンジュクテン',
    address: '東京都新宿区新宿3-1-1',
    lat: 35.6909,
    lng: 139.7003,
    phone: '00-0000-0000',
    hours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open: '11:00', close: '22:00' })),
    holidayNote: '',
    services: ['takeout'],
    banquetEnabled: true,
    ...changes,
  };
}

export function aCoupon(changes: Partial<Coupon> = {}): Coupon {
  return {
    id: 'C1',
    title: 'ハンバーグ 100円引き',
    productName: 'ハンバーグ',
    discountYen: 100,
    priceYen: 690,
    terms: '',
    excludedStoreIds: [],
    validFrom: '2020-01-01T00:00:00+09:00',
    validUntil: '2099-12-31T23:59:59.999+09:00',
    kind: 'regular',
    ...changes,
  };
}

export function aNewsItem(changes: Partial<NewsItem> = {}): NewsItem {
  return {
    id: 'N1',
    title: '春のフェア',
    body: '春の新メニューが登場しました。',
    publishedAt: '2020-01-01T10:00:00+09:00',
    notify: false,
    ...changes,
  };
}
