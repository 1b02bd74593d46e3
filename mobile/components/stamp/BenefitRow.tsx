import { type Offer, usedAt } from '@restaurant-coupon/core/coupons/offers';
import { japanTimeOfDay } from '@restaurant-coupon/core/time/japanTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import { useFormats } from '@/hooks/useLanguage';
import { openOffer } from '@/utils/navigation';

/** A personal coupon and its deadline, as a row that opens its page. */
export function BenefitRow({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const { coupon, benefit } = offer;
  const used = usedAt(offer);
  return (
    <Touchable onPress={() => openOffer(offer)} style={styles.row}>
      <Picture url={coupon.thumbnailUrl ?? coupon.imageUrl} icon="gift-outline" style={styles.picture} />
      <View style={styles.words}>
        {benefit && <Badge label={t(`coupons.kind_${benefit.kind}`)} />}
        <Text variant="bodyStrong">{coupon.title}</Text>
        <Text variant="small" color="textSecondary">
          {used === undefined
            ? t('coupons.until', { time: format.dateTime(Date.parse(coupon.validUntil)) })
            : t('coupons.usedAt', { time: japanTimeOfDay(used) })}
        </Text>
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  picture: { borderRadius: radius.md, height: 64, width: 64 },
  words: { flex: 1 },
});
