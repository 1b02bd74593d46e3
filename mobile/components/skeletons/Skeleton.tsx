import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useSwing } from '@/hooks/useSwing';

/** Pulses the bones inside it, and tells a screen reader that something is loading. */
export function Skeleton({ style, children }: { style: ViewStyle; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const swing = useSwing(800, !useReducedMotion());
  const opacity = swing.interpolate({ inputRange: [0, 1], outputRange: [1, 0.5] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function Bone({ width = '100%', height }: { width?: DimensionValue; height: number }): ReactElement {
  return <View style={[styles.bone, { width, height }]} />;
}

const styles = StyleSheet.create({
  bone: { backgroundColor: colors.skeleton, borderRadius: radius.md },
});
