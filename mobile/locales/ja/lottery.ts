export const lottery = {
  title: '抽選',
  bannerTitle: '毎日1回の抽選',
  bannerPrize: '{{prize}}が当たる',
  bannerAction: '抽選する',
};
