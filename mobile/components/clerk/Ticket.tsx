import { type Offer, usedAt } from '@restaurant-coupon/core/coupons/offers';
import { japanTimeOfDay } from '@restaurant-coupon/core/time/japanTime';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { formats } from '@/utils/format';
import { BothLanguages, ClerkText } from './ClerkText';
import { TillCode } from './TillCode';

const SHORT_SCREEN = 700;
/** The characters that fit on one line at the largest size. */
const SHORT_NAME = 13;

/** What the clerk needs to ring the coupon up: code, product, both prices and deadline. */
export function Ticket({ offer }: { offer: Offer }): ReactElement {
  const { coupon, benefit } = offer;
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const used = usedAt(offer);
  const product = coupon.productName || coupon.title;
  const productSize = product.length > SHORT_NAME ? 'title' : 'hero';
  return (
    <View style={styles.ticket}>
      {used !== undefined && (
        <View role="alert" style={styles.used}>
          <BothLanguages
            variant="heading"
            color="inverse"
            words={(t) => t('coupons.usedAt', { time: japanTimeOfDay(used) })}
          />
        </View>
      )}
      {coupon.tillCode !== undefined && <TillCode code={coupon.tillCode} />}
      <View style={[styles.body, short && styles.shortBody]}>
        {benefit && <BothLanguages variant="label" words={(t) => t(`coupons.kind_${benefit.kind}`)} />}
        <ClerkText role="heading" variant={short ? 'heading' : productSize}>
          {product}
        </ClerkText>
        {benefit && benefit.dessertOptions.length > 0 && (
          <BothLanguages
            variant="bodyStrong"
            words={(t) => `${t('coupons.dessert')}: ${benefit.chosenDessert ?? t('coupons.dessertUnchosen')}`}
          />
        )}
        <View>
          {coupon.priceYen === 0 ? (
            <BothLanguages variant="display" words={(t) => t('coupons.free')} />
          ) : (
            <ClerkText variant="display">{formats.ja.yen(coupon.priceYen)}</ClerkText>
          )}
          {coupon.discountYen > 0 && (
            <BothLanguages
              variant="label"
              words={(t, { yen }) =>
                `${t('coupons.usualPrice', { amount: yen(coupon.priceYen + coupon.discountYen) })} · ${t('coupons.off', { amount: yen(coupon.discountYen) })}`
              }
            />
          )}
        </View>
        <BothLanguages
          variant="label"
          words={(t, format) => t('coupons.until', { time: format.dateTime(Date.parse(coupon.validUntil)) })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { borderColor: colors.black, borderRadius: radius.xl, borderWidth: 2, overflow: 'hidden' },
  used: { backgroundColor: colors.black, padding: spacing.sm },
  body: { gap: spacing.md, padding: spacing.lg },
  shortBody: { gap: 2, padding: spacing.sm },
});
