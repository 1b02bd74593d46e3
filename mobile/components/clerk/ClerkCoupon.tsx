import type { Offer } from '@restaurant-coupon/core/coupons/offers';
import { isExcludedAt } from '@restaurant-coupon/core/coupons/validity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExcludedStores } from '@/components/coupon/ExcludedStores';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { useMyStore } from '@/hooks/useMyStore';
import { BothLanguages } from './ClerkText';
import { LiveClock } from './LiveClock';
import { Ticket } from './Ticket';

/** One coupon as the clerk sees it: the essentials first, then the small print. */
export function ClerkCoupon({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const myStore = useMyStore();
  const { coupon } = offer;
  return (
    <>
      <Ticket offer={offer} />
      <LiveClock />
      <BothLanguages variant="bodyStrong" words={(say) => say('coupons.limitReminder')} />
      {myStore && isExcludedAt(coupon, myStore.id) && (
        <View role="alert" style={styles.exclusion}>
          <BothLanguages
            variant="bodyStrong"
            color="warning"
            words={(say) => say('coupons.excludedAt', { store: myStore.name })}
          />
        </View>
      )}
      <View style={styles.smallPrint}>
        <Section title={coupon.title}>
          {coupon.terms !== '' && <Text variant="small">{coupon.terms}</Text>}
        </Section>
        {coupon.excludedStoreIds.length > 0 && (
          <Section title={t('coupons.excludedStores', { lng: 'ja' })}>
            <ExcludedStores ids={coupon.excludedStoreIds} />
          </Section>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  exclusion: { backgroundColor: colors.warningTint, borderRadius: radius.md, padding: spacing.sm },
  smallPrint: { borderTopColor: colors.border, borderTopWidth: 1, gap: spacing.md, paddingTop: spacing.md },
});
