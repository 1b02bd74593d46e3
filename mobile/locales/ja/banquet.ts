export const banquet = {
  title: '宴会予約',
};
