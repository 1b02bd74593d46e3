/** The time at which every test starts: a Monday noon. */
export const NOW = '2027-03-01T12:00:00+09:00';

export const aStore = (change = {}) => ({
  id: 'shibuya',
  name: '渋谷店',
  kana: 'シブヤテン',
  address: '東京都渋谷区道玄坂1-0-0',
  lat: 35.658,
  lng: 139.7016,
  phone: '03-0000-0001',
  hours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open: '11:00', close: '22:00' })),
  holidayNote: '',
  services: ['takeout'],
  banquetEnabled: true,
  ...change,
});

export const aCoupon = (change = {}) => ({
  id: 'karaage',
  title: '唐揚げ定食クーポン',
  productName: '唐揚げ定食',
  discountYen: 200,
  priceYen: 780,
  terms: '店内飲食に限ります。',
  excludedStoreIds: [],
  validFrom: '2027-01-01T00:00:00+09:00',
  validUntil: '2027-03-31T23:59:59.999+09:00',
  kind: 'regular',
  tillCode: '4101',
  ...change,
});

export const COUPONS = [
  aCoupon(),
  aCoupon({
    id: 'soba',
    title: 'ざるそばクーポン',
    productName: 'ざるそば',
    tillCode: '4102',
    excludedStoreIds: ['shibuya'],
  }),
  aCoupon({ id: 'tea', title: '緑茶クーポン', productName: '緑茶', tillCode: '4103', priceYen: 0 }),
];

export const aBenefit = (change = {}) => ({
  id: 'prize-1',
  kind: 'lottery',
  coupon: aCoupon({
    id: 'prize',
    kind: 'lottery',
    title: '当たりのパフェ',
    productName: 'パフェ',
    tillCode: '9001',
  }),
  issuedAt: NOW,
  validUntil: '2027-03-08T23:59:59.999+09:00',
  status: 'issued',
  dessertOptions: [],
  ...change,
});

export const aNewsItem = (change = {}) => ({
  id: 'spring',
  title: '春のフェア',
  body: '春の味覚が揃いました。',
  publishedAt: '2027-02-28T10:00:00+09:00',
  notify: false,
  ...change,
});

export const aWallpaper = (change = {}) => ({
  id: 'sakura',
  title: '桜',
  imageUrl: '/pictures/sakura.jpg',
  width: 1170,
  height: 2532,
  ...change,
});

const STAGES = [
  { level: 1, stampsRequired: 10, benefitTitle: 'ドリンク1杯', couponId: 'stage-1' },
  { level: 2, stampsRequired: 25, benefitTitle: '定食半額', couponId: 'stage-2' },
];

export const aConfig = (change = {}) => ({
  bonusStampYen: 1000,
  stages: STAGES,
  lottery: { prizeTitle: '当たりのパフェ', validDays: 7 },
  birthday: { title: 'お誕生日特典', dessertOptions: ['プリン', 'あんみつ'] },
  terms: { ja: '利用規約の本文', en: 'The terms' },
  privacy: { ja: 'プライバシーの本文', en: 'The privacy text' },
  dataCredits: [],
  ...change,
});

export const aMember = (change = {}) => ({
  id: '123456789015',
  email: 'diner@example.com',
  nickname: 'diner',
  birthday: '1990-03-15',
  registeredAt: '2026-06-01T12:00:00+09:00',
  ...change,
});

export const aStampCard = (change = {}) => ({
  total: 4,
  bonusShareable: 3,
  stage: 0,
  stages: STAGES,
  openShare: null,
  lastShare: null,
  shareUntil: '2027-03-01T14:30:00+09:00',
  history: [],
  ...change,
});
