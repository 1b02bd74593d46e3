import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, colors } from '@/constants/colors';
import { CONTROL_HEIGHT, radius, spacing, TOUCH_TARGET } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { ground: colors.primary, ink: 'inverse' },
  secondary: { ground: colors.tint, ink: 'primary' },
  plain: { ground: 'transparent', ink: 'primary' },
  danger: { ground: colors.danger, ink: 'inverse' },
} satisfies Record<string, { ground: string; ink: ColorName }>;

const DISABLED = { ground: colors.skeleton, ink: 'textSecondary' } as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const { ground, ink } = disabled ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[styles.button, compact && styles.compact, { backgroundColor: ground }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'bodyStrong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  compact: { borderRadius: radius.md, minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
