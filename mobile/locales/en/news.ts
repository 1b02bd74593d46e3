import type { news as japanese } from '../ja/news';
import type { Translation } from '../translation';

export const news: Translation<typeof japanese> = {
  title: 'News',
};
