import type { Coupon } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useFormats } from '@/hooks/useLanguage';

/** The price after the discount, beside the usual one struck through. */
export function Price({ coupon, large }: { coupon: Coupon; large?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { yen } = useFormats();
  return (
    <View style={styles.row}>
      <Text variant={large ? 'display' : 'heading'} color="primary">
        {coupon.priceYen === 0 ? t('coupons.free') : yen(coupon.priceYen)}
      </Text>
      {large && coupon.priceYen > 0 && (
        <Text variant="small" color="textSecondary">
          {t('coupons.taxIncluded')}
        </Text>
      )}
      {coupon.discountYen > 0 && (
        <Text variant={large ? 'body' : 'caption'} color="textSecondary" style={styles.struck}>
          {t('coupons.usualPrice', { amount: yen(coupon.priceYen + coupon.discountYen) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  struck: { textDecorationLine: 'line-through' },
});
