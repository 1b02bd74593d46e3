import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { GUTTER, radius, shadows, spacing, TOUCH_TARGET } from '@/constants/layout';

interface Props {
  /** The button rides on the sheet's top edge, but no higher than `highest`. */
  sheetTop: SharedValue<number>;
  highest: number;
  locating: boolean;
  /** The list is already that of the device's position. */
  following: boolean;
  onPress: () => void;
}

export function RecentreButton({ sheetTop, highest, locating, following, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const riding = useAnimatedStyle(() => ({ transform: [{ translateY: Math.max(sheetTop.get(), highest) }] }));
  return (
    <Animated.View style={[styles.place, riding]}>
      <Touchable aria-label={t('stores.recentre')} aria-busy={locating} onPress={onPress} style={styles.disc}>
        {locating ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name={following ? 'navigate' : 'navigate-outline'} color="primary" />
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', right: GUTTER, top: -TOUCH_TARGET - spacing.md },
  disc: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
});
