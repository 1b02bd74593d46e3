import type { Store } from '@restaurant-coupon/core/contract/catalog';
import { moved, type Point } from '@restaurant-coupon/core/geo/distance';
import Supercluster from 'supercluster';
import { cornersOf, type Frame, frameOver, kmPerPoint, type MapView } from './mapFrame';

export interface StorePin {
  kind: 'store';
  key: string;
  point: Point;
  store: Store;
  selected: boolean;
}

interface ClusterPin {
  kind: 'cluster';
  key: string;
  point: Point;
  count: number;
  /** A frame in which the cluster comes apart. */
  opened: () => Frame;
}

export type Pin = StorePin | ClusterPin;

/** Stores that still overlap at this zoom share a building, so they fan out around it. */
const FAN_ZOOM = 16;
const PIN_SPACING = 48;
/** Pins are made this many points beyond the centre, so a drag does not outrun them. */
const REACH = 640;
const FANNED_RADIUS_KM = 0.1;

export function storePin(store: Store, selected: boolean, point: Point = store): StorePin {
  return { kind: 'store', key: `store:${store.id}`, point, store, selected };
}

function fanOut(stores: Store[], center: Point): StorePin[] {
  const points = PIN_SPACING / 2 / Math.sin(Math.PI / stores.length);
  const km = points * kmPerPoint({ center, zoom: FAN_ZOOM });
  return stores.map((store, index) => {
    const angle = (2 * Math.PI * index) / stores.length;
    return storePin(store, false, moved(center, km * Math.sin(angle), -km * Math.cos(angle)));
  });
}

/** The pins to draw for these stores in any view. The selected store always has a pin of its own. */
export function clusterStores(stores: readonly Store[]): (view: MapView, selected?: Store) => Pin[] {
  const index = new Supercluster<{ store: Store }>({
    radius: PIN_SPACING,
    extent: 256,
    maxZoom: FAN_ZOOM,
  }).load(
    stores.map((store) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [store.lng, store.lat] },
      properties: { store },
    })),
  );
  const membersOf = (id: number): Store[] =>
    index.getLeaves(id, Infinity).map((leaf) => leaf.properties.store);

  return (view, selected) => {
    const zoom = Math.min(Math.round(view.zoom), FAN_ZOOM);
    const [from, to] = cornersOf({ center: view.center, radiusKm: REACH * kmPerPoint(view) });
    const pins = index.getClusters([from.lng, from.lat, to.lng, to.lat], zoom).flatMap<Pin>((feature) => {
      const [lng = 0, lat = 0] = feature.geometry.coordinates;
      const point = { lat, lng };
      if ('store' in feature.properties)
        return storePin((feature.properties as { store: Store }).store, false);
      const { cluster_id: id, point_count: count } = feature.properties;
      if (zoom === FAN_ZOOM) return fanOut(membersOf(id), point);
      return {
        kind: 'cluster',
        key: `cluster:${lat}:${lng}:${count}`,
        point,
        count,
        opened: () => frameOver(membersOf(id), FANNED_RADIUS_KM),
      };
    });
    if (!selected) return pins;
    const chosen = storePin(selected, true);
    const drawn = pins.find(({ key }) => key === chosen.key);
    if (!drawn) return [...pins, chosen];
    return pins.map((pin) => (pin === drawn ? { ...chosen, point: drawn.point } : pin));
  };
}
