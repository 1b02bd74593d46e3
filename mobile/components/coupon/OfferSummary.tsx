import type { Offer } from '@restaurant-coupon/core/coupons/offers';
import { endsOn, isExcludedAt } from '@restaurant-coupon/core/coupons/validity';
import { japanDate } from '@restaurant-coupon/core/time/japanTime';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useFormats } from '@/hooks/useLanguage';
import { useMyStore } from '@/hooks/useMyStore';
import { everyMinute, useNow } from '@/hooks/useNow';
import { DiscountBadge } from './DiscountBadge';
import { Price } from './Price';

export function OfferSummary({ offer: { coupon, benefit } }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const myStore = useMyStore();
  const now = useNow(everyMinute);
  const until = Date.parse(coupon.validUntil);
  const minutesLeft = millisecondsToMinutes(until - now) + 1;
  return (
    <View style={styles.summary}>
      <View style={styles.badges}>
        <DiscountBadge coupon={coupon} />
        {benefit && <Badge label={t(`coupons.kind_${benefit.kind}`)} />}
        {benefit && <Badge label={t('coupons.singleUse')} />}
        {endsOn(coupon, japanDate(now)) && (
          <Badge
            tone="danger"
            label={t('coupons.timeLeft', { hours: Math.floor(minutesLeft / 60), minutes: minutesLeft % 60 })}
          />
        )}
      </View>
      <View>
        <Text role="heading" variant="pageTitle">
          {coupon.title}
        </Text>
        {coupon.productName !== coupon.title && <Text color="textSecondary">{coupon.productName}</Text>}
      </View>
      <Price large coupon={coupon} />
      <View style={styles.deadline}>
        <Icon name="time-outline" size="sm" color="textSecondary" />
        <Text variant="small" color="textSecondary" style={styles.shrink}>
          {t('coupons.until', { time: format.dateTime(until) })}
        </Text>
      </View>
      {myStore && isExcludedAt(coupon, myStore.id) && (
        <Notice tone="warning" text={t('coupons.excludedAt', { store: myStore.name })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  deadline: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  shrink: { flexShrink: 1 },
});
