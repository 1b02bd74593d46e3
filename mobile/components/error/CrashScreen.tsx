import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="construct-outline"
      title={t('common.crashTitle')}
      body={t('common.crashBody')}
      action={{ label: t('common.retry'), onPress: () => void retry() }}
    />
  );
}
