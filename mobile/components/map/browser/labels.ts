import { moved, type Point } from '@restaurant-coupon/core/geo/distance';
import type { Language } from '@restaurant-coupon/core/text/language';
import L from 'leaflet';
import { kmPerPoint } from '@/utils/mapFrame';
import type { Pin } from '@/utils/mapPins';
import { shortened } from '@/utils/storeWording';
import type { NamedPoint } from './atlas';
import { htmlIcon, RINGS_KM } from './ground';

interface Label {
  text: string;
  point: Point;
  style: keyof typeof STYLES;
}

interface Scene {
  names: readonly NamedPoint[];
  pins: readonly Pin[];
  origin: Point | undefined;
  language: Language;
}

type Spots = (halfWidth: number) => L.PointTuple[];

const aroundPlace: Spots = () => [
  [0, 0],
  [0, 14],
  [0, -14],
  [0, 30],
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
  station: {
    size: 11,
    room: 7,
    spots: (half) => [
      [0, 14],
      [0, -14],
      [half + 9, 0],
      [-half - 9, 0],
      [0, 26],
    ],
  },
  locality: { size: 11, room: 9, spots: () => [[0, 0]] },
} satisfies Record<string, { size: number; room: number; spots: Spots }>;

const LEAST_RING_POINTS = 44;
const STORE_NAMES_FROM_ZOOM = 9;
const STORE_NAME_LETTERS = 10;
const STATION_MARK = 4;

/** In order of who keeps a contested spot. */
function candidates(map: L.Map, { names, pins, origin, language }: Scene): Label[] {
  const zoom = map.getZoom();
  const stores = pins
    .filter((pin) => pin.kind === 'store')
    .filter(({ selected }) => selected || zoom >= STORE_NAMES_FROM_ZOOM)
    .sort((a, b) => Number(b.selected) - Number(a.selected))
    .map(({ store, point }): Label => ({
      text: shortened(store.name, STORE_NAME_LETTERS),
      point,
      style: 'store',
    }));
  const rings = RINGS_KM.flatMap((km): Label[] => {
    if (!origin || km / kmPerPoint({ center: origin, zoom }) < LEAST_RING_POINTS) return [];
    return [km, -km].map((north) => ({
      text: km < 1 ? `${km * 1000} m` : `${km} km`,
      point: moved(origin, north, 0),
      style: 'ring',
    }));
  });
  const bounds = map.getBounds().pad(0.2);
  const [from, to] = [bounds.getSouthWest(), bounds.getNorthEast()];
  const isInView = ({ lat, lng }: Point): boolean =>
    from.lat < lat && lat < to.lat && from.lng < lng && lng < to.lng;
  const places = names
    .filter((name) => name.fromZoom <= zoom && zoom < name.untilZoom && isInView(name))
    .map((name): Label => ({ text: name[language], point: name, style: name.kind }));
  return [...[...stores, ...rings].filter(({ point }) => isInView(point)), ...places];
}

function boxAround(center: L.Point, halfWidth: number, halfHeight: number): L.Bounds {
  return L.bounds(center.subtract([halfWidth, halfHeight]), center.add([halfWidth, halfHeight]));
}

/** Kanji and kana are square, and a Latin letter is a little over half as wide. */
function widthOf(text: string, size: number): number {
  return Array.from(text).reduce((width, letter) => width + (letter < '\u2000' ? 0.58 : 1) * size, 0);
}

function appendAt(parent: HTMLElement, tag: 'div' | 'span', { x, y }: L.Point): HTMLElement {
  const element = parent.appendChild(document.createElement(tag));
  Object.assign(element.style, { position: 'absolute', left: `${x}px`, top: `${y}px` });
  return element;
}

/** Names stores, rings and places wherever there is room, clear of the pins and of each other. */
export function drawLabels(map: L.Map, scene: Scene): L.Layer {
  const taken = scene.pins.map(({ kind, point }) => {
    const at = map.latLngToLayerPoint(point);
    return kind === 'store' ? boxAround(at.subtract([0, 19]), 15, 19) : boxAround(at, 19, 19);
  });
  if (scene.origin) taken.push(boxAround(map.latLngToLayerPoint(scene.origin), 8, 8));

  const pinCount = taken.length;

  // One marker carries them all, since the browser would composite a layer for each.
  const sheet = document.createElement('div');
  sheet.ariaHidden = 'true';
  const middle = map.latLngToLayerPoint(map.getCenter());
  for (const { text, point, style } of candidates(map, scene)) {
    const { size, room, spots } = STYLES[style];
    const half = widthOf(text, size) / 2;
    const at = map.latLngToLayerPoint(point);
    const mark = style === 'station' ? [boxAround(at, STATION_MARK, STATION_MARK)] : [];
    // A station's mark may lie under a pin, but not on another name.
    if (mark.some((own) => taken.some((other, index) => index >= pinCount && other.overlaps(own)))) continue;
    const box = spots(half)
      .map((spot) => boxAround(at.add(spot), half + room, size / 2 + room))
      .find((wanted) => !taken.some((other) => other.overlaps(wanted)));
    if (!box) continue;
    taken.push(box, ...mark);
    const label = appendAt(sheet, 'div', at.subtract(middle));
    label.className = `label ${style}-label`;
    const words = appendAt(label, 'span', box.getCenter().subtract(at));
    words.style.fontSize = `${size}px`;
    words.textContent = text;
  }
  const icon = htmlIcon('labels', sheet);
  const marker = L.marker(map.getCenter(), { icon, pane: 'shadowPane', interactive: false, keyboard: false });
  return marker.addTo(map);
}
