import type { lottery as japanese } from '../ja/lottery';
import type { Translation } from '../translation';

export const lottery: Translation<typeof japanese> = {
  title: 'Lottery',
  bannerTitle: 'Daily lottery',
  bannerPrize: 'Win {{prize}}',
  bannerAction: 'Try your luck',
};
