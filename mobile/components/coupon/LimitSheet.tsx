import { japanTimeOfDay } from '@restaurant-coupon/core/time/japanTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { takeBack, type Visit } from '@/hooks/useVisit';
import { openClerkScreen } from '@/utils/navigation';

export function LimitSheet({ visit, onClose }: { visit: Visit; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const reopen = (key: string): void => {
    onClose();
    openClerkScreen(key);
  };
  return (
    <Sheet title={t('coupons.limitTitle')} onClose={onClose}>
      <Text color="textSecondary">{t('coupons.limitBody', { time: visit.nextFreeTime })}</Text>
      <RowGroup>
        {visit.showings.map(({ key, title, shownAt, canTakeBack }) => (
          <View key={key}>
            <Row
              icon="ticket-outline"
              label={title}
              detail={t('coupons.shownAt', { time: japanTimeOfDay(shownAt) })}
            />
            <View style={styles.actions}>
              {canTakeBack && (
                <Button
                  compact
                  variant="plain"
                  label={t('coupons.takeBack')}
                  aria-label={t('coupons.takeBackNamed', { title })}
                  onPress={() => takeBack(key)}
                  style={styles.action}
                />
              )}
              <Button
                compact
                variant="secondary"
                label={t('coupons.reopen')}
                aria-label={t('coupons.reopenNamed', { title })}
                onPress={() => reopen(key)}
                style={styles.action}
              />
            </View>
          </View>
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  action: { flex: 1 },
});
