import type { Stage } from '@restaurant-coupon/core/contract/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';

const SLOTS = 10;

/** The run of ten that holds the latest stamp, so the grid is one size whatever the total. */
export function StampGrid({ total, stages }: { total: number; stages: Stage[] }): ReactElement {
  const { t } = useTranslation();
  const before = Math.max(0, Math.ceil(total / SLOTS) - 1) * SLOTS;
  const label = t('stamps.grid', { first: before + 1, last: before + SLOTS, filled: total - before });
  return (
    <View accessible role="img" aria-label={label} style={styles.grid}>
      {Array.from({ length: SLOTS }, (_, index) => {
        const number = before + index + 1;
        const stamped = number <= total;
        const unlocks = stages.some(({ stampsRequired }) => stampsRequired === number);
        return (
          <View key={number} style={styles.cell}>
            <View style={[styles.slot, unlocks && styles.unlocking, stamped && styles.stamped]}>
              {stamped || unlocks ? (
                <Icon name={unlocks ? 'gift' : 'star'} size="lg" color={stamped ? 'inverse' : 'star'} />
              ) : (
                <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.2}>
                  {number}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: spacing.xs, width: '20%' },
  slot: {
    alignItems: 'center',
    aspectRatio: 1,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderStyle: 'dashed',
    borderWidth: 2,
    justifyContent: 'center',
  },
  unlocking: { backgroundColor: colors.warningTint, borderColor: colors.star },
  stamped: {
    backgroundColor: colors.primary,
    borderColor: colors.accent,
    borderStyle: 'solid',
    transform: [{ rotate: '-10deg' }],
  },
});
