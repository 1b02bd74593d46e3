import { lazy, type ReactElement, Suspense } from 'react';
import type { MapCanvasProps } from './mapCanvasProps';

// The list never waits for the map, and it works alone if the map cannot be fetched.
const LeafletMap = lazy<(props: MapCanvasProps) => ReactElement | null>(() =>
  import('./browser/LeafletMap').then(
    (loaded) => ({ default: loaded.LeafletMap }),
    () => ({ default: () => null }),
  ),
);

export function MapCanvas(props: MapCanvasProps): ReactElement {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
