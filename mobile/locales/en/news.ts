import type { news as japanese } from '../ja/news';
import type { Translation } from '../translation';

export const news: Translation<typeof japanese> = {
  title: 'News',
  empty: 'No news yet',
  emptyBody: 'Fairs and new dishes will appear here.',
  gone: 'This news is no longer available',
  openLink: 'Read more',
};
