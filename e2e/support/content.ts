/** Rows as staff would import them. */
export const storeRow = (change = {}) => ({
  id: 'shibuya',
  name: '渋谷店',
  kana: 'シブヤテン',
  address: '東京都渋谷区道玄坂1-0-0',
  lat: 35.658,
  lng: 139.7016,
  phone: '03-0000-0001',
  hours: '11:00-22:00',
  banquetEnabled: true,
  ...change,
});

export const couponRow = (change = {}) => ({
  id: 'karaage',
  title: '唐揚げ定食クーポン',
  productName: '唐揚げ定食',
  discountYen: 200,
  priceYen: 780,
  validFrom: '2020-01-01',
  validUntil: '2099-12-31',
  tillCode: '4101',
  ...change,
});
