import { couponRow, storeRow } from './content';

const LONG = '北海道産ほたてと天然ぶりの贅沢海鮮丼・季節の小鉢三種と茶碗蒸し付き';
const UNBROKEN = 'SuperDeluxeAnniversaryCelebrationPlatter2027';
const PICTURE = 'https://example.com/picture.jpg';

export const LONG_NICKNAME = 'W'.repeat(30);

const coupon = (id: string, kind = 'regular') =>
  couponRow({ id, kind, title: id === 'soba' ? UNBROKEN : LONG, productName: LONG });

/** What strains a small screen: long names, words with no break, and pictures that are absent or fail. */
export const AWKWARD_CONTENT = {
  stores: [
    storeRow({
      name: 'イオンモール幕張新都心グランドモール３階ライブキッチン店',
      hours: '11:00-14:00 / 22:00-翌1:00',
      holidayNote: '年末年始と施設の休館日は休業します',
    }),
  ],
  coupons: [
    ...['karaage', 'soba', 'tea'].map((id) => coupon(id)),
    ...['lottery', 'stage', 'birthday'].map((kind) => coupon(kind, kind)),
  ],
  stages: [
    { level: 1, stampsRequired: 3, benefitTitle: LONG, couponId: 'stage' },
    { level: 2, stampsRequired: 10, benefitTitle: UNBROKEN, couponId: 'stage' },
  ],
  news: [
    {
      id: 'fair',
      title: LONG,
      body: `${LONG}\n${UNBROKEN}`,
      imageUrl: PICTURE,
      linkUrl: 'https://example.com/',
    },
    { id: 'plain', title: UNBROKEN, body: LONG },
  ].map((item) => ({ ...item, publishedAt: '2020-01-01' })),
  wallpapers: [LONG, UNBROKEN].map((title, id) => ({
    id: `w${id}`,
    title,
    imageUrl: PICTURE,
    width: 1170,
    height: 2532,
  })),
  settings: [{ name: 'lotteryOdds', value: '100%' }],
};
