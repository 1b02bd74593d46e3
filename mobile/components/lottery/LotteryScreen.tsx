import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { StaleNotice } from '@/components/ui/StaleNotice';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { useConfig } from '@/hooks/useCatalog';
import { useFormats } from '@/hooks/useLanguage';
import { useLottery } from '@/hooks/useLottery';
import { DrawResult } from './DrawResult';
import { Drum } from './Drum';

/** On a screen lower than this the drum is drawn smaller, so that the result shows without scrolling. */
const ROOMY_HEIGHT = 700;

export function LotteryScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const { height } = useWindowDimensions();
  const offered = useConfig().data?.lottery;
  const lottery = useLottery();
  const { status, result, pending, failure } = lottery;
  const title = t('lottery.title');

  if (!status.data) {
    return (
      <Screen title={title}>
        <Pending source={status} />
      </Screen>
    );
  }
  if (offered === null && !status.data.canDraw && !result && !pending) {
    return (
      <Screen title={title}>
        <EmptyState icon="gift-outline" title={t('lottery.closed')} body={t('lottery.closedBody')} />
      </Screen>
    );
  }
  const footer = (
    <>
      {result && (
        <Text variant="label" color="textSecondary" centered>
          {t('lottery.nextDraw', { time: format.shortDateTime(Date.parse(result.nextDrawAt)) })}
        </Text>
      )}
      <SubmitButton label={t('lottery.draw')} write={lottery} disabled={!!result} onPress={lottery.draw} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {!failure && !pending && <StaleNotice source={status} />}
      <View style={[styles.stage, height < ROOMY_HEIGHT && styles.lowStage]}>
        <View style={height < ROOMY_HEIGHT && styles.smallDrum}>
          <Drum spinning={pending} won={result?.won} />
        </View>
      </View>
      <View role="status" aria-live="polite" style={styles.words}>
        {result ? (
          <DrawResult draw={result} />
        ) : (
          <>
            <Text role="heading" variant="title" centered>
              {pending
                ? t('lottery.drawing')
                : offered
                  ? t('lottery.bannerPrize', { prize: offered.prizeTitle })
                  : t('lottery.bannerTitle')}
            </Text>
            <Text color="textSecondary" centered>
              {t('lottery.lead')}
            </Text>
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: colors.tint, borderRadius: radius.xl, height: 300, justifyContent: 'center' },
  lowStage: { height: 168 },
  smallDrum: { transform: [{ scale: 0.7 }] },
  words: { gap: spacing.md },
});
