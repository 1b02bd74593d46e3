import L from 'leaflet';
import { TOUCH_TARGET } from '@/constants/layout';
import type { Pin } from '@/utils/mapPins';
import { htmlIcon } from './ground';

export type PinLayer = (pins: readonly Pin[], clusterLabel: (count: number) => string) => void;

/** A drop with a rice bowl in it. */
const STORE_PIN = `<svg viewBox="0 0 44 44" aria-hidden="true">
  <path class="drop" d="M22 43C20 39 8 31 8 20a14 14 0 0 1 28 0c0 11-12 19-14 23Z"/>
  <path fill="#fff" d="M14.5 20h15c0 3.5-1.8 5.6-4.5 6.5V28h-6v-1.5c-2.7-.9-4.5-3-4.5-6.5Zm1.5-1.3a6.1 6.1 0 0 1 12 0Z"/>
</svg>`;

function iconOf(pin: Pin): L.DivIcon {
  if (pin.kind === 'cluster') return htmlIcon('cluster', `<span>${pin.count}</span>`, TOUCH_TARGET);
  const iconAnchor = L.point(TOUCH_TARGET / 2, TOUCH_TARGET);
  return L.divIcon({ className: 'pin', html: STORE_PIN, iconSize: [TOUCH_TARGET, TOUCH_TARGET], iconAnchor });
}

/** Keeps a marker for as long as its key lasts, so that it neither flickers nor loses the focus. */
export function pinLayer(map: L.Map, interactive: boolean, onPress: (pin: Pin) => void): PinLayer {
  const markers = new Map<string, L.Marker>();
  return (pins, clusterLabel) => {
    const wanted = new Set(pins.map(({ key }) => key));
    for (const [key, marker] of markers) {
      if (wanted.has(key)) continue;
      marker.remove();
      markers.delete(key);
    }
    for (const pin of pins) {
      const marker =
        markers.get(pin.key) ??
        L.marker(pin.point, {
          icon: iconOf(pin),
          interactive,
          keyboard: interactive,
          autoPanOnFocus: false,
        }).addTo(map);
      markers.set(pin.key, marker);
      const selected = pin.kind === 'store' && pin.selected;
      marker.setLatLng(pin.point).setZIndexOffset(selected ? 1000 : 0);
      const element = marker.getElement();
      element?.classList.toggle('selected', selected);
      if (!interactive || !element) continue;
      marker.off('click keypress').on('click', () => onPress(pin));
      marker.on('keypress', ({ originalEvent }) => {
        if (['Enter', ' '].includes(originalEvent.key)) onPress(pin);
      });
      element.setAttribute('aria-label', pin.kind === 'store' ? pin.store.name : clusterLabel(pin.count));
      if (pin.kind === 'store') element.setAttribute('aria-pressed', String(selected));
    }
  };
}
