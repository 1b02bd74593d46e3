import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LotteryBanner } from '@/components/lottery/LotteryBanner';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/layout';
import { VisitSummary } from './VisitSummary';

const FILTERS = ['all', 'bookmarked'] as const;
export type CouponFilter = (typeof FILTERS)[number];

interface Props {
  filter: CouponFilter;
  onFilter: (filter: CouponFilter) => void;
}

export function CouponListHeader({ filter, onFilter }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <VisitSummary />
      <LotteryBanner />
      <View role="radiogroup" aria-label={t('coupons.filter')} style={styles.chips}>
        {FILTERS.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`coupons.${name}`)}
            selected={name === filter}
            onPress={() => onFilter(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md / 2, paddingTop: spacing.md },
  chips: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
