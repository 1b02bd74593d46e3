import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { Text } from './Text';

const TONES = {
  brand: { ground: 'primary', ink: 'inverse' },
  soft: { ground: 'tint', ink: 'primary' },
  warning: { ground: 'warningTint', ink: 'warning' },
  danger: { ground: 'dangerTint', ink: 'danger' },
  dark: { ground: 'text', ink: 'inverse' },
} satisfies Record<string, Record<'ground' | 'ink', ColorName>>;

/** Above and below the label. A caption that takes a badge's place needs it too, to keep the row level. */
export const BADGE_INSET = 3;

interface Props {
  label: string;
  tone?: keyof typeof TONES;
}

export function Badge({ label, tone = 'soft' }: Props): ReactElement {
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      <Text variant="captionStrong" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    borderRadius: radius.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: BADGE_INSET,
  },
});
