import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '@/constants/colors';
import { pictureUrl } from '@/utils/pictureUrl';
import { Icon, type IconName } from './Icon';
import { PictureLayer } from './PictureLayer';

interface Props {
  url: string | undefined;
  /** A smaller copy that the phone probably has already. It shows until the picture does, and offline. */
  previewUrl?: string;
  /** Shown when there is no picture, or it cannot be had. */
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** An illustration. It never holds up a screen, and the text beside it carries the meaning. */
export function Picture({ url, previewUrl, icon = 'restaurant-outline', style }: Props): ReactElement {
  const layers = [...new Set([previewUrl, url])].filter((layer) => layer !== undefined);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name={icon} size="lg" color="accent" />
      {layers.map((layer) => (
        <PictureLayer key={layer} url={pictureUrl(layer)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', backgroundColor: colors.tint, justifyContent: 'center', overflow: 'hidden' },
});
