export const stamps = {
  title: 'スタンプ',
};
