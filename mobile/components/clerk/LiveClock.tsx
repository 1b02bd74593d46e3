import { japanIso, SECOND } from '@restaurant-coupon/core/time/japanTime';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { DigitBox } from '@/components/ui/DigitBox';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { everySecond, useNow } from '@/hooks/useNow';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useSwing } from '@/hooks/useSwing';
import { formats } from '@/utils/format';
import { ClerkText } from './ClerkText';

const TRACK_WIDTH = 260;
const RUNNER_WIDTH = 52;
const STEPS = TRACK_WIDTH / RUNNER_WIDTH;

/** Japan time to the second over a running light, so that a clerk can tell the app from a screenshot. */
export function LiveClock(): ReactElement {
  const now = useNow(everySecond);
  const reducedMotion = useReducedMotion();
  const swing = useSwing(1200, !reducedMotion);
  // With reduced motion the light steps once a second and does not glide.
  const translateX = reducedMotion
    ? (Math.floor(now / SECOND) % STEPS) * RUNNER_WIDTH
    : swing.interpolate({ inputRange: [0, 1], outputRange: [0, TRACK_WIDTH - RUNNER_WIDTH] });
  return (
    <View style={styles.clock}>
      <View style={styles.time}>
        <ClerkText variant="label">{formats.ja.day(now)}</ClerkText>
        <DigitBox digits={japanIso(now).slice(11, 19)} />
      </View>
      <View aria-hidden style={styles.track}>
        <Animated.View testID="running-light" style={[styles.runner, { transform: [{ translateX }] }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', gap: spacing.sm },
  time: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  track: { backgroundColor: colors.tint, borderRadius: radius.pill, width: TRACK_WIDTH },
  runner: { backgroundColor: colors.primary, borderRadius: radius.pill, height: 8, width: RUNNER_WIDTH },
});
