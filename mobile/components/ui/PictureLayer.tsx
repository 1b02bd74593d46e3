import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Covers its parent once it has loaded, and stays clear until then. */
export function PictureLayer({ url }: { url: string }): ReactElement {
  return (
    <Image source={url} alt="" contentFit="cover" cachePolicy="memory-disk" style={StyleSheet.absoluteFill} />
  );
}
