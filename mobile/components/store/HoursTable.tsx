import type { Store } from '@restaurant-coupon/core/contract/catalog';
import { spansOn } from '@restaurant-coupon/core/stores/hours';
import { type Instant, japanClock } from '@restaurant-coupon/core/time/japanTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { useFormats } from '@/hooks/useLanguage';
import { spanText } from '@/utils/storeWording';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export function HoursTable({ store, now }: { store: Store; now: Instant }): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const today = japanClock(now).weekday;
  return (
    <View>
      {MONDAY_FIRST.map((weekday) => {
        const spans = spansOn(store.hours, weekday).map((span) => spanText(span, t));
        const variant = weekday === today ? 'bodyStrong' : 'body';
        return (
          <View
            key={weekday}
            accessible
            testID={`store-hours-${weekday}`}
            style={[styles.day, weekday === today && styles.today]}
          >
            <Text variant={variant} style={styles.weekday}>
              {format.weekday(weekday)}
            </Text>
            <Text variant={variant} color={spans.length > 0 ? 'text' : 'danger'} style={styles.spans}>
              {spans.join('\n') || t('stores.closedDay')}
            </Text>
            {weekday === today && <Badge label={t('stores.today')} tone="brand" />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  today: { backgroundColor: colors.tint },
  weekday: { minWidth: 40 },
  spans: { flex: 1 },
});
