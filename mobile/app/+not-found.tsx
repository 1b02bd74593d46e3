import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="help-circle-outline"
      title={t('common.notFoundTitle')}
      action={{ label: t('common.toCoupons'), onPress: () => router.replace('/coupons') }}
    />
  );
}
