export const stores = {
  title: '店舗',
};
