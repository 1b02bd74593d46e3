import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { useNews } from '@/hooks/useCatalog';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { NewsRow } from './NewsRow';

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  const news = useNews();
  const pull = usePullToRefresh(news.refresh);
  useRefreshOnFocus(news.refresh);
  return (
    <Screen tab scroll={!news.data} title={t('news.title')}>
      {news.data ? (
        <List
          {...pull}
          data={news.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <NewsRow item={item} />}
          ListEmptyComponent={
            <EmptyState icon="newspaper-outline" title={t('news.empty')} body={t('news.emptyBody')} />
          }
        />
      ) : (
        <Pending source={news} />
      )}
    </Screen>
  );
}
