import type { lottery as japanese } from '../ja/lottery';
import type { Translation } from '../translation';

export const lottery: Translation<typeof japanese> = {
  title: 'Lottery',
  bannerTitle: 'Daily lottery',
  bannerPrize: 'Win {{prize}}',
  bannerAction: 'Try your luck',
  lead: 'One free draw a day. A gold ball wins.',
  draw: 'Draw',
  drawing: 'Drawing…',
  won: 'You won!',
  wonBody: 'It is saved in the Coupons tab.',
  lost: 'Not this time',
  lostBody: 'Try again tomorrow.',
  nextDraw: 'Next draw {{time}} (Japan time)',
  closed: 'There is no lottery at the moment',
  closedBody: 'Look in again another day.',
};
