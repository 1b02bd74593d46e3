import type { Point } from '@restaurant-coupon/core/geo/distance';
import { NEARBY_KM } from '@restaurant-coupon/core/stores/nearby';
import L from 'leaflet';
import atlas from './atlas.generated.json';

export const RINGS_KM = [0.5, 1, 2, 5, 10, NEARBY_KM];
/** The coast is only true to a kilometre or so. Closer in, the sea fades, or stores would stand in it. */
const SEA_FADES = { from: 11.5, until: 13.5 };

function outlineOf(steps: number[]): L.LatLngTuple[] {
  const outline: L.LatLngTuple[] = [];
  for (let at = 0; at < steps.length; at += 2) {
    const [lat, lng] = outline.at(-1) ?? [0, 0];
    outline.push([lat + (steps[at] ?? 0) / 1000, lng + (steps[at + 1] ?? 0) / 1000]);
  }
  return outline;
}

/** Chaikin's corner cutting. */
function rounded(outline: L.LatLngTuple[]): L.LatLngTuple[] {
  return outline.flatMap(([lat, lng], index) => {
    const [nextLat, nextLng] = outline[(index + 1) % outline.length] ?? [lat, lng];
    return [0.25, 0.75].map((part): L.LatLngTuple => [
      lat + (nextLat - lat) * part,
      lng + (nextLng - lng) * part,
    ]);
  });
}

const ISLANDS = atlas.coastlines.map((steps) => [rounded(rounded(outlineOf(steps)))]);

/** A marker of our own HTML, centred on its point. */
export function htmlIcon(className: string, html: string | HTMLElement = '', side = 0): L.DivIcon {
  return L.divIcon({ className, html, iconSize: [side, side] });
}

export function createMap(element: HTMLElement, interactive: boolean): L.Map {
  const map = L.map(element, {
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
  L.polygon(ISLANDS, { className: 'land', interactive: false, smoothFactor: 0.4 }).addTo(map);
  // Empty tiles, ruled by the style sheet, show the ground moving where there is nothing else to see.
  L.gridLayer({ className: 'rules', pane: 'overlayPane', tileSize: 128, minZoom: 10 }).addTo(map);
  L.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);
  return map.on('zoomend viewreset', () => {
    const sea = (SEA_FADES.until - map.getZoom()) / (SEA_FADES.until - SEA_FADES.from);
    element.style.setProperty('--sea-share', `${Math.min(1, Math.max(0, sea)) * 100}%`);
  });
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
