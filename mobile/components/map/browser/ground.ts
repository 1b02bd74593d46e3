import type { Point } from '@restaurant-coupon/core/geo/distance';
import { NEARBY_KM } from '@restaurant-coupon/core/stores/nearby';
import L from 'leaflet';
import type { Covered } from '../mapCanvasProps';
import type { Atlas } from './atlas';

export const RINGS_KM = [0.5, 1, 2, 5, 10, NEARBY_KM];
/** The coast is only true to a kilometre or so. Closer in, the sea fades, or stores would stand in it. */
const SEA_FADES = { from: 11.5, until: 13.5 };
const TRACKS_FROM_ZOOM = 8.5;
const LONGEST_FLIGHT_ZOOMS = 3;

/** Chaikin's corner cutting. */
function rounded(outline: readonly Point[]): Point[] {
  return outline.flatMap((from, index) => {
    const to = outline[(index + 1) % outline.length] ?? from;
    return [0.25, 0.75].map((part) => ({
      lat: from.lat + (to.lat - from.lat) * part,
      lng: from.lng + (to.lng - from.lng) * part,
    }));
  });
}

/** A marker of our own HTML, centred on its point. */
export function htmlIcon(className: string, html: string | HTMLElement = '', side = 0): L.DivIcon {
  return L.divIcon({ className, html, iconSize: [side, side] });
}

export function createMap(element: HTMLElement, interactive: boolean): L.Map {
  const moving = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  const map = L.map(element, {
    zoomAnimation: moving,
    inertia: moving,
    attributionControl: false,
    zoomControl: false,
    zoomSnap: 0,
    minZoom: 2.5,
    maxZoom: 18,
    wheelPxPerZoomLevel: 30,
    trackResize: false,
    renderer: L.svg({ padding: 1 }),
    dragging: interactive,
    keyboard: interactive,
    touchZoom: interactive,
    scrollWheelZoom: interactive,
    doubleClickZoom: interactive,
    boxZoom: false,
  });
  // Empty tiles, ruled by the style sheet, show the ground moving where there is nothing else to see.
  L.gridLayer({ className: 'rules', tileSize: 128, pane: 'overlayPane', minZoom: 12.5 }).addTo(map);
  if (interactive) L.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);
  map.on('zoomstart zoomend', ({ type }) => element.classList.toggle('zooming', type === 'zoomstart'));
  return map.on('zoomend viewreset', () => {
    const sea = (SEA_FADES.until - map.getZoom()) / (SEA_FADES.until - SEA_FADES.from);
    element.style.setProperty('--sea-share', `${Math.min(1, Math.max(0, sea)) * 100}%`);
    element.classList.toggle('far', map.getZoom() < TRACKS_FROM_ZOOM);
  });
}

/** Fits the corners in the uncovered part. Only a short way is flown, since nothing is redrawn in flight. */
export function moveMap(map: L.Map, corners: Point[], covered: Covered, mayFly: boolean): void {
  const bounds = L.latLngBounds(corners);
  const isNear = (): boolean =>
    map.getBounds().intersects(bounds) &&
    Math.abs(map.getBoundsZoom(bounds) - map.getZoom()) < LONGEST_FLIGHT_ZOOMS;
  // A flight can be interrupted, whereas fitBounds is ignored while an earlier zoom is still playing.
  map.flyToBounds(bounds, {
    paddingTopLeft: [0, covered.top],
    paddingBottomRight: [0, covered.bottom],
    duration: 0.4,
    animate: mayFly && map.options.zoomAnimation && isNear(),
  });
}

export function drawAtlas(map: L.Map, { coastlines, tracks }: Atlas): L.Layer {
  const islands = coastlines.map((outline) => [rounded(outline)]);
  const railways = L.polyline(tracks, { className: 'tracks', interactive: false });
  const land = L.polygon(islands, { className: 'land', interactive: false, smoothFactor: 0.4 });
  const ground = L.layerGroup([railways, land]).addTo(map);
  railways.bringToBack();
  land.bringToBack();
  return ground;
}

export function drawOrigin(map: L.Map, origin: Point): L.Layer {
  const rings = RINGS_KM.map((km) =>
    L.circle(origin, {
      radius: km * 1000,
      className: km === NEARBY_KM ? 'ring limit' : 'ring',
      interactive: false,
    }),
  );
  const cross = L.marker(origin, {
    icon: htmlIcon('origin', '', 12),
    interactive: false,
    keyboard: false,
    zIndexOffset: -2000,
  });
  return L.layerGroup([...rings, cross]).addTo(map);
}

export function drawUser(map: L.Map, user: Point, label: string): L.Layer {
  const dot = L.marker(user, {
    icon: htmlIcon('user', '', 18),
    interactive: false,
    keyboard: false,
    zIndexOffset: -1000,
  }).addTo(map);
  dot.getElement()?.setAttribute('role', 'img');
  dot.getElement()?.setAttribute('aria-label', label);
  return dot;
}
