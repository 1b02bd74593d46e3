import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { ground: 'tint', ink: 'primary', icon: 'information-circle-outline' },
  warning: { ground: 'warningTint', ink: 'warning', icon: 'warning-outline' },
  danger: { ground: 'dangerTint', ink: 'danger', icon: 'alert-circle-outline' },
} satisfies Record<string, { ground: ColorName; ink: ColorName; icon: IconName }>;

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

/** A message in a tinted box, with at most one thing to do about it. */
export function Notice({ text, tone = 'info', icon, action }: Props): ReactElement {
  const { ground, ink, icon: usualIcon } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.box, { backgroundColor: colors[ground] }]}
    >
      <View style={styles.message}>
        <Icon name={icon ?? usualIcon} color={ink} />
        <Text variant="label" color={ink} style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button {...action} variant="plain" compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  message: {
    alignItems: 'center',
    flexBasis: 180,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1 },
  action: { backgroundColor: colors.background, margin: spacing.xs },
});
