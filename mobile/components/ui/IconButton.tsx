import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors } from '@/constants/colors';
import { radius, shadows, spacing, TOUCH_TARGET } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** On a white disc, to stand over a picture or a map. */
  raised?: boolean;
}

export function IconButton({ icon, label, color, raised, style, ...rest }: Props): ReactElement {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.target, style]}>
      <View style={raised && styles.disc}>
        <Icon name={icon} size={raised ? 'md' : 'lg'} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', height: TOUCH_TARGET, justifyContent: 'center', width: TOUCH_TARGET },
  disc: {
    backgroundColor: colors.background,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
    padding: spacing.sm,
  },
});
