export const news = {
  title: 'お知らせ',
  empty: 'お知らせはまだありません',
  emptyBody: 'フェアや新メニューの情報をここでお届けします。',
  gone: 'このお知らせは掲載を終了しました',
  openLink: '詳しく見る',
};
