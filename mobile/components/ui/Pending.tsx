import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import type { Loadable } from '@/hooks/useResource';
import { EmptyState } from './EmptyState';

interface Props {
  source: Omit<Loadable<unknown>, 'data'>;
  skeleton?: ReactElement;
}

/** Stands in for data that the phone has never had: a skeleton, or after a failure a retry. */
export function Pending({ source, skeleton = <RowsSkeleton /> }: Props): ReactElement {
  const { t } = useTranslation();
  if (!source.failed) return skeleton;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.neverSyncedTitle')}
      body={t('common.neverSyncedBody')}
      action={{ label: t('common.retry'), onPress: () => void source.refresh(), busy: source.fetching }}
    />
  );
}
