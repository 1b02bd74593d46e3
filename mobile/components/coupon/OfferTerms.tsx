import type { Coupon } from '@restaurant-coupon/core/contract/catalog';
import { isExcludedAt } from '@restaurant-coupon/core/coupons/validity';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMyStore } from '@/hooks/useMyStore';
import { ExcludedStores } from './ExcludedStores';

export function OfferTerms({ coupon }: { coupon: Coupon }): ReactElement {
  const { t } = useTranslation();
  const myStore = useMyStore();
  const verdict = myStore && (isExcludedAt(coupon, myStore.id) ? 'excludedAtMyStore' : 'usableAtMyStore');
  return (
    <>
      <Section title={t('coupons.terms')}>
        {coupon.terms !== '' && (
          <Text variant="small" color="textSecondary">
            {coupon.terms}
          </Text>
        )}
        <Text variant="small">{t('coupons.limitTerms')}</Text>
      </Section>
      <Section title={t('coupons.excludedStores')}>
        <ExcludedStores ids={coupon.excludedStoreIds} />
      </Section>
      <RowGroup>
        <Row
          icon="home-outline"
          label={myStore?.name ?? t('coupons.chooseMyStore')}
          detail={t(`coupons.${verdict ?? 'chooseMyStoreHint'}`)}
          onPress={() => router.navigate('/my-store')}
        />
      </RowGroup>
    </>
  );
}
