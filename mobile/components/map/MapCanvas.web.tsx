import 'leaflet/dist/leaflet.css';
import './browser/map.css';
import type L from 'leaflet';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/constants/colors';
import { FONT_FAMILY } from '@/constants/font';
import { useLanguage } from '@/hooks/useLanguage';
import { cornersOf, viewBetween } from '@/utils/mapFrame';
import type { Pin } from '@/utils/mapPins';
import type { MapCanvasProps } from './mapCanvasProps';
import { useAtlas } from './browser/atlas';
import { createMap, drawAtlas, drawOrigin, drawUser, moveMap } from './browser/ground';
import { drawLabels } from './browser/labels';
import { type PinLayer, pinLayer } from './browser/pinLayer';

const UNCOVERED = { top: 0, bottom: 0 };
const THEME = {
  '--primary': colors.primary,
  '--deep': colors.deep,
  '--selected': colors.star,
  '--ink': colors.text,
  '--soft-ink': colors.textSecondary,
  '--font': `"${FONT_FAMILY}", sans-serif`,
};

function removing(layer: L.Layer | undefined): () => void {
  return () => void layer?.remove();
}

/** The browser's map. It has no tiles: the coast, the railways and the labels are drawn from bundled data. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { label, frame, pins, covered = UNCOVERED, origin, user, handlers } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const atlas = useAtlas();
  const element = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState<{ map: L.Map; showPins: PinLayer }>();
  const [moves, setMoves] = useState(0);
  const map = drawn?.map;
  const interactive = handlers !== undefined;

  const onMoved = useEffectEvent((moved: L.Map) => {
    const { x: width, y: height } = moved.getSize();
    const southWest = moved.containerPointToLatLng([0, height - covered.bottom]);
    handlers?.onViewChange(viewBetween(southWest, moved.containerPointToLatLng([width, covered.top]), width));
    setMoves((count) => count + 1);
  });
  const onPinPress = useEffectEvent((pin: Pin) => handlers?.onPinPress(pin));
  const onGroundPress = useEffectEvent(() => handlers?.onGroundPress());
  const place = useEffectEvent((target: L.Map, mayFly: boolean) =>
    moveMap(target, cornersOf(frame), covered, mayFly),
  );

  useEffect(() => {
    if (!element.current) return;
    const created = createMap(element.current, interactive);
    created.on('moveend', () => onMoved(created)).on('click', () => onGroundPress());
    const showPins = pinLayer(created, interactive, (pin) => onPinPress(pin));
    // A screen that is out of sight has no size, and a map placed then would be placed wrongly.
    let placed = false;
    const sizes = new ResizeObserver(([entry]) => {
      if (!entry?.contentRect.height) return;
      created.invalidateSize({ pan: false });
      if (placed) return;
      placed = true;
      place(created, false);
      setDrawn({ map: created, showPins });
    });
    sizes.observe(element.current);
    return () => {
      sizes.disconnect();
      created.remove();
    };
  }, [interactive]);

  useEffect(() => map && place(map, true), [map, frame]);
  useEffect(() => removing(map && atlas && drawAtlas(map, atlas)), [map, atlas]);
  useEffect(() => removing(map && origin && drawOrigin(map, origin)), [map, origin]);
  useEffect(() => removing(map && user && drawUser(map, user, t('stores.here'))), [map, user, t]);
  useEffect(() => drawn?.showPins(pins, (count) => t('stores.cluster', { count })), [drawn, pins, t]);
  useEffect(
    () => removing(map && drawLabels(map, { names: atlas?.names ?? [], pins, origin, language })),
    [map, atlas, pins, origin, language, moves],
  );

  const style = { ...THEME, '--covered': `${covered.bottom}px` } as CSSProperties;
  return (
    <div className="store-map" style={style}>
      <div ref={element} role={interactive ? 'region' : 'img'} aria-label={label} />
    </div>
  );
}
