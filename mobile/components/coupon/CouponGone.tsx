import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function CouponGone(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="hourglass-outline"
      title={t('coupons.goneTitle')}
      body={t('coupons.goneBody')}
      action={{ label: t('common.toCoupons'), onPress: () => router.dismissTo('/coupons') }}
    />
  );
}
