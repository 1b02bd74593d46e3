export const more = {
  title: 'その他',
};
