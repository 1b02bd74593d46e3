import type { CSSProperties, ReactElement } from 'react';

const COVERING: CSSProperties = {
  position: 'absolute',
  inset: 0,
  backgroundPosition: 'center',
  backgroundSize: 'cover',
};

/** A browser fits and caches pictures by itself, so its launch need not load expo-image. */
export function PictureLayer({ url }: { url: string }): ReactElement {
  return <div style={{ ...COVERING, backgroundImage: `url(${CSS.escape(url)})` }} />;
}
