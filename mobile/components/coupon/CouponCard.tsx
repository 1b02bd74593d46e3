import { type Offer, usedAt } from '@restaurant-coupon/core/coupons/offers';
import { endsOn, isExcludedAt } from '@restaurant-coupon/core/coupons/validity';
import { type CalendarDate, japanDate, japanTimeOfDay } from '@restaurant-coupon/core/time/japanTime';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, BADGE_INSET } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { radius, shadows, spacing, TOUCH_TARGET } from '@/constants/layout';
import { useCramped } from '@/hooks/useCramped';
import { useFormats } from '@/hooks/useLanguage';
import { useMyStore } from '@/hooks/useMyStore';
import { openOffer } from '@/utils/navigation';
import { BookmarkButton } from './BookmarkButton';
import { DiscountBadge } from './DiscountBadge';
import { Price } from './Price';

interface Props {
  offer: Offer;
  today: CalendarDate;
}

function Deadline({ offer, today }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const used = usedAt(offer);
  const until = Date.parse(offer.coupon.validUntil);
  if (used !== undefined)
    return <Badge tone="dark" label={t('coupons.usedAt', { time: japanTimeOfDay(used) })} />;
  if (endsOn(offer.coupon, today)) {
    return <Badge tone="danger" label={t('coupons.endsToday', { time: japanTimeOfDay(until) })} />;
  }
  const sameYear = japanDate(until).startsWith(today.slice(0, 4));
  return (
    <Text variant="caption" color="textSecondary" style={styles.deadline}>
      {t('coupons.until', { time: sameYear ? format.shortDateTime(until) : format.dateTime(until) })}
    </Text>
  );
}

export const CouponCard = memo(function CouponCard({ offer, today }: Props): ReactElement {
  const { t } = useTranslation();
  const myStore = useMyStore();
  const aspectRatio = useCramped() ? 2 : 4 / 3;
  const { coupon, benefit } = offer;
  return (
    <View
      testID={`coupon-card-${benefit?.id ?? coupon.id}`}
      style={[styles.card, benefit && styles.personal]}
    >
      <Touchable onPress={() => openOffer(offer)} style={styles.face}>
        <Picture url={coupon.thumbnailUrl ?? coupon.imageUrl} style={{ aspectRatio }} />
        <View style={styles.words}>
          {benefit && <Badge label={t(`coupons.kind_${benefit.kind}`)} />}
          <View style={styles.title}>
            <Text variant="label" numberOfLines={3}>
              {coupon.title}
            </Text>
          </View>
          <Price coupon={coupon} />
          <Deadline offer={offer} today={today} />
          {myStore && isExcludedAt(coupon, myStore.id) && (
            <Badge tone="warning" label={t('coupons.excludedAtMyStore')} />
          )}
        </View>
        <View style={styles.discount}>
          <DiscountBadge coupon={coupon} />
        </View>
      </Touchable>
      {!benefit && <BookmarkButton coupon={coupon} style={styles.bookmark} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    boxShadow: shadows.card,
    flexGrow: 1,
    margin: spacing.md / 2,
    overflow: 'hidden',
  },
  personal: { borderColor: colors.primary },
  face: { flexGrow: 1 },
  words: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  title: { flexGrow: 1 },
  deadline: { paddingVertical: BADGE_INSET },
  discount: { left: spacing.sm, position: 'absolute', right: TOUCH_TARGET, top: spacing.sm },
  bookmark: { position: 'absolute', right: 2, top: 2 },
});
