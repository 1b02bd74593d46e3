import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '@/hooks/useResource';
import { goBack } from '@/utils/navigation';
import { EmptyState } from './EmptyState';
import { Pending } from './Pending';

/** Stands in for an item that its list lacks. An old copy of the list cannot tell withdrawn from new. */
export function Missing({ source, title }: { source: Loadable<unknown>; title: string }): ReactElement {
  const { t } = useTranslation();
  if (source.data === undefined || source.fetching || source.failed) return <Pending source={source} />;
  return (
    <EmptyState icon="search-outline" title={title} action={{ label: t('common.back'), onPress: goBack }} />
  );
}
