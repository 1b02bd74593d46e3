import type { OpenShare } from '@restaurant-coupon/core/contract/stamps';
import { SHARE_CODE_LIFETIME } from '@restaurant-coupon/core/stamps/sharing';
import { SECOND } from '@restaurant-coupon/core/time/japanTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DigitBox } from '@/components/ui/DigitBox';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { tabularDigits } from '@/constants/typography';
import { everySecond, useNow } from '@/hooks/useNow';
import { useShareCancellation } from '@/hooks/useStamps';

function minutesAndSeconds(duration: number): string {
  const seconds = Math.ceil(duration / SECOND);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function ShareCode({ share: { code, count, expiresAt } }: { share: OpenShare }): ReactElement {
  const { t } = useTranslation();
  const cancel = useShareCancellation();
  const left = Math.min(Date.parse(expiresAt) - useNow(everySecond), SHARE_CODE_LIFETIME);
  // Only the server knows whether it was claimed at the last moment.
  if (left <= 0) return <Notice icon="time-outline" text={t('stamps.timeUp')} />;
  return (
    <>
      <View style={styles.ticket}>
        <Text variant="bodyStrong" centered>
          {t('stamps.reserved', { count })}
        </Text>
        <Text
          testID="share-code"
          variant="display"
          color="primary"
          centered
          selectable
          maxFontSizeMultiplier={1.2}
          style={[tabularDigits, styles.code]}
        >
          {code}
        </Text>
        <Text variant="small" color="textSecondary" centered>
          {t('stamps.timeLeft')}
        </Text>
        <DigitBox digits={minutesAndSeconds(left)} />
      </View>
      <Text color="textSecondary">{t('stamps.codeLead')}</Text>
      {cancel.failure && <Notice tone="danger" text={cancel.failure.message} />}
      <Button
        label={t('stamps.cancelCode')}
        variant="secondary"
        busy={cancel.pending}
        onPress={() => cancel.submit(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ticket: { backgroundColor: colors.tint, borderRadius: radius.xl, gap: spacing.xs, padding: spacing.xl },
  code: { letterSpacing: spacing.sm, marginVertical: spacing.lg },
});
