import type { Store } from '@restaurant-coupon/core/contract/catalog';
import { usedAt } from '@restaurant-coupon/core/coupons/offers';
import { isExcludedAt } from '@restaurant-coupon/core/coupons/validity';
import { type Instant, japanDate } from '@restaurant-coupon/core/time/japanTime';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CouponCard } from '@/components/coupon/CouponCard';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useCramped } from '@/hooks/useCramped';
import { useBenefitOffers, useCouponOffers } from '@/hooks/useOffers';

const FIRST_FEW = 4;

export function StoreCoupons({ store, now }: { store: Store; now: Instant }): ReactElement | null {
  const { t } = useTranslation();
  const regular = useCouponOffers().data;
  const personal = useBenefitOffers().data ?? [];
  const [showAll, setShowAll] = useState(false);
  const width = useCramped() ? '100%' : '50%';
  if (!regular) return null;

  const usable = [...personal, ...regular].filter(
    (offer) => usedAt(offer) === undefined && !isExcludedAt(offer.coupon, store.id),
  );
  const shown = showAll ? usable : usable.slice(0, FIRST_FEW);
  return (
    <Section title={t('stores.coupons')}>
      {usable.length === 0 && <Text color="textSecondary">{t('stores.noCoupons')}</Text>}
      <View style={styles.grid}>
        {shown.map((offer) => (
          <View key={offer.key} style={{ width }}>
            <CouponCard offer={offer} today={japanDate(now)} />
          </View>
        ))}
      </View>
      {shown.length < usable.length && (
        <Button
          label={t('stores.allCoupons', { count: usable.length })}
          variant="secondary"
          onPress={() => setShowAll(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md / 2 },
});
