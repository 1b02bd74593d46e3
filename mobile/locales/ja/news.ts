export const news = {
  title: 'お知らせ',
};
