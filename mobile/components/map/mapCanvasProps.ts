import type { Point } from '@restaurant-coupon/core/geo/distance';
import type { Frame, MapView } from '@/utils/mapFrame';
import type { Pin, StorePin } from '@/utils/mapPins';

/** How many points at each edge lie under other controls. */
export type Covered = Record<'top' | 'bottom', number>;

export interface MapCanvasProps {
  label: string;
  /** The map moves there whenever this is a new object. */
  frame: Frame;
  pins: readonly Pin[];
  covered?: Covered;
  /** The centre of the 20 km ring. */
  origin?: Point;
  /** The device's position. */
  user?: Point;
  /** Left out, the map is a still picture. */
  handlers?: {
    onViewChange: (view: MapView) => void;
    onPinPress: (pin: Pin) => void;
    onCalloutPress: (pin: StorePin) => void;
    onGroundPress: () => void;
  };
}
