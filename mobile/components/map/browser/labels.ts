import type { Point } from '@restaurant-coupon/core/geo/distance';
import type { Language } from '@restaurant-coupon/core/text/language';
import L from 'leaflet';
import { kmPerPoint, moved } from '@/utils/mapFrame';
import type { Pin } from '@/utils/mapPins';
import atlas from './atlas.generated.json';
import { htmlIcon, RINGS_KM } from './ground';

type LabelRow = [ja: string, en: string, lat: number, lng: number, fromZoom: number];

interface Label {
  text: string;
  point: Point;
  style: keyof typeof STYLES;
}

interface Scene {
  pins: readonly Pin[];
  origin: Point | undefined;
  language: Language;
}

type Spots = (halfWidth: number) => L.PointTuple[];

const aroundPlace: Spots = (half) => [
  [0, 0],
  [0, 14],
  [0, -14],
  [0, 30],
  [half + 24, 0],
  [-half - 24, 0],
  [0, -30],
];

/** Each kind's type size, the room it keeps clear, and the offsets it tries in turn. */
const STYLES = {
  store: {
    size: 11,
    room: 1,
    spots: (half) => [
      [half + 18, -24],
      [-half - 18, -24],
      [0, 10],
    ],
  },
  ring: { size: 11, room: 1, spots: () => [[0, 0]] },
  city: { size: 13, room: 2, spots: aroundPlace },
  town: { size: 12, room: 7, spots: aroundPlace },
  locality: { size: 11, room: 9, spots: () => [[0, 0]] },
} satisfies Record<string, { size: number; room: number; spots: Spots }>;

const LEAST_RING_POINTS = 44;
const STORE_NAMES_FROM_ZOOM = 9;

const PLACES = (atlas.labels as LabelRow[]).map(([ja, en, lat, lng, fromZoom]) => {
  const lesser = fromZoom >= 12 ? 'locality' : 'town';
  const style: Label['style'] = fromZoom <= 6 ? 'city' : lesser;
  return { ja, en, point: { lat: lat / 1000, lng: lng / 1000 }, fromZoom, style };
});

/** In order of who keeps a contested spot. */
function candidates(map: L.Map, { pins, origin, language }: Scene): Label[] {
  const zoom = map.getZoom();
  const stores = pins
    .filter((pin) => pin.kind === 'store')
    .filter(({ selected }) => selected || zoom >= STORE_NAMES_FROM_ZOOM)
    .sort((a, b) => Number(b.selected) - Number(a.selected))
    .map(({ store, point }): Label => ({ text: store.name, point, style: 'store' }));
  const rings = RINGS_KM.flatMap((km): Label[] => {
    if (!origin || km / kmPerPoint({ center: origin, zoom }) < LEAST_RING_POINTS) return [];
    return [km, -km].map((north) => ({
      text: km < 1 ? `${km * 1000} m` : `${km} km`,
      point: moved(origin, north, 0),
      style: 'ring',
    }));
  });
  const places = PLACES.filter(({ fromZoom }) => fromZoom <= zoom).map((place) => ({
    ...place,
    text: place[language],
  }));
  const bounds = map.getBounds().pad(0.3);
  return [...stores, ...rings, ...places].filter(({ point }) => bounds.contains(point));
}

function boxAround(center: L.Point, halfWidth: number, halfHeight: number): L.Bounds {
  return L.bounds(center.subtract([halfWidth, halfHeight]), center.add([halfWidth, halfHeight]));
}

/** Kanji and kana are square, and a Latin letter is a little over half as wide. */
function widthOf(text: string, size: number): number {
  return Array.from(text).reduce((width, letter) => width + (letter < '\u2000' ? 0.58 : 1) * size, 0);
}

/** Names stores, rings and places wherever there is room, clear of the pins and of each other. */
export function drawLabels(map: L.Map, scene: Scene): L.Layer {
  const taken = scene.pins.map(({ kind, point }) => {
    const at = map.latLngToLayerPoint(point);
    return kind === 'store' ? boxAround(at.subtract([0, 19]), 15, 19) : boxAround(at, 19, 19);
  });
  if (scene.origin) taken.push(boxAround(map.latLngToLayerPoint(scene.origin), 8, 8));

  const markers = candidates(map, scene).flatMap(({ text, point, style }) => {
    const { size, room, spots } = STYLES[style];
    const half = widthOf(text, size) / 2;
    const at = map.latLngToLayerPoint(point);
    const boxAt = (spot: L.PointTuple): L.Bounds => boxAround(at.add(spot), half + room, size / 2 + room);
    const spot = spots(half).find((offset) => !taken.some((box) => box.overlaps(boxAt(offset))));
    if (!spot) return [];
    taken.push(boxAt(spot));

    const span = document.createElement('span');
    span.textContent = text;
    span.ariaHidden = 'true';
    Object.assign(span.style, { fontSize: `${size}px`, left: `${spot[0]}px`, top: `${spot[1]}px` });
    const icon = htmlIcon(`label ${style}-label`, span);
    return L.marker(point, { icon, pane: 'shadowPane', interactive: false, keyboard: false });
  });
  return L.layerGroup(markers).addTo(map);
}
