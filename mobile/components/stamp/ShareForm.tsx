import type { StampCard } from '@restaurant-coupon/core/contract/stamps';
import { type Instant, japanTimeOfDay } from '@restaurant-coupon/core/time/japanTime';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmitButton } from '@/components/form/SubmitButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { useShareIssue } from '@/hooks/useStamps';

export function ShareForm({ card, until }: { card: StampCard; until: Instant }): ReactElement {
  const { t } = useTranslation();
  const issue = useShareIssue(card);
  const [chosen, setChosen] = useState(1);
  const count = Math.min(chosen, card.bonusShareable);
  const stepButton = (step: 1 | -1, disabled: boolean): ReactElement => (
    <IconButton
      raised
      icon={step > 0 ? 'add' : 'remove'}
      label={t(step > 0 ? 'stamps.more' : 'stamps.fewer')}
      color={disabled ? 'border' : 'primary'}
      disabled={disabled}
      onPress={() => setChosen(count + step)}
    />
  );
  return (
    <>
      <View style={styles.picker}>
        <Text variant="bodyStrong" centered>
          {t('stamps.howMany')}
        </Text>
        <View style={styles.stepper}>
          {stepButton(-1, count <= 1)}
          <Text variant="display" color="primary" centered aria-live="polite" style={styles.count}>
            {count}
          </Text>
          {stepButton(1, count >= card.bonusShareable)}
        </View>
        <Text variant="small" color="textSecondary" centered>
          {t('stamps.shareable', { count: card.bonusShareable })}
        </Text>
      </View>
      <Text color="textSecondary">{t('stamps.shareLead', { time: japanTimeOfDay(until) })}</Text>
      <SubmitButton label={t('stamps.makeCode')} write={issue} onPress={() => issue.submit(count)} />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { backgroundColor: colors.tint, borderRadius: radius.xl, gap: spacing.md, padding: spacing.xl },
  stepper: { alignItems: 'center', flexDirection: 'row', justifyContent: 'center' },
  count: { minWidth: 96 },
});
