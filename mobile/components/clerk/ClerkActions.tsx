import type { Offer } from '@restaurant-coupon/core/coupons/offers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { colors } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';
import { markUsed } from '@/hooks/useBenefits';
import { takeBack } from '@/hooks/useVisit';

export function ClerkActions({
  offer,
  canTakeBack,
}: {
  offer: Offer;
  canTakeBack: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const unused = offer.benefit?.usedAt === undefined ? offer.benefit : undefined;
  if (!unused && !canTakeBack) return null;
  return (
    <View style={styles.actions}>
      {canTakeBack && (
        <Button
          compact
          variant="plain"
          icon="arrow-undo-outline"
          label={t('coupons.takeBack')}
          onPress={() => takeBack(offer.key)}
          style={styles.action}
        />
      )}
      {unused && (
        <Button compact label={t('coupons.markUsed')} onPress={() => setAsking(true)} style={styles.action} />
      )}
      {unused && asking && (
        <ConfirmSheet
          title={t('coupons.markUsedTitle')}
          body={t('coupons.markUsedBody')}
          confirmLabel={t('coupons.markUsedConfirm')}
          onConfirm={() => markUsed(unused)}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.xs,
  },
  action: { flex: 1 },
});
