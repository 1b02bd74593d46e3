import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { useConfig } from '@/hooks/useCatalog';
import { useCramped } from '@/hooks/useCramped';

const GRADIENT = [colors.deep, colors.primary] as const;
/** Larger text would push the coupons off a small screen. */
const MAX_TEXT_SCALE = 1.3;

export function LotteryBanner(): ReactElement | null {
  const { t } = useTranslation();
  const lottery = useConfig().data?.lottery;
  const cramped = useCramped();
  if (lottery === null) return null;
  return (
    <Touchable onPress={() => router.navigate('/lottery')}>
      <LinearGradient colors={GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.banner}>
        {!cramped && (
          <View style={styles.emblem}>
            <Icon name="gift-outline" size="hero" color="inverse" />
          </View>
        )}
        <View style={styles.words}>
          <Text variant="hero" color="inverse" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {t('lottery.bannerTitle')}
          </Text>
          <Text
            variant="small"
            color="inverse"
            numberOfLines={cramped ? 1 : 2}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {lottery ? t('lottery.bannerPrize', { prize: lottery.prizeTitle }) : ' '}
          </Text>
          <View style={styles.pill}>
            <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {t('lottery.bannerAction')}
            </Text>
            <Icon name="arrow-forward" size="sm" color="primary" />
          </View>
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radius.xl,
    flexDirection: 'row-reverse',
    gap: spacing.md,
    padding: spacing.lg,
  },
  emblem: { backgroundColor: colors.glaze, borderRadius: radius.pill, padding: spacing.md },
  words: { alignItems: 'flex-start', flex: 1 },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
  },
});
