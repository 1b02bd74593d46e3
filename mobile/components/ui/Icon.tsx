import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, colors } from '@/constants/colors';
import { iconSize } from '@/constants/layout';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ColorName;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 'md', color = 'text' }: Props): ReactElement {
  const side = iconSize[size];
  return (
    // The box holds the icon's place while its font loads.
    <View aria-hidden style={{ width: side, height: side }}>
      <Ionicons name={name} size={side} color={colors[color]} style={{ lineHeight: side }} />
    </View>
  );
}
