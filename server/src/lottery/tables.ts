export interface LotteryTables {
  /** A member's draw has two rows: one holder is the member's id, and the other the device's. */
  lotteryDraws: { day: string; holder: string; asGuest: 0 | 1; prizeId: string | null; drawnAt: number };
}
