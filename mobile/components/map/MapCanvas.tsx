import type { Point } from '@restaurant-coupon/core/geo/distance';
import { NEARBY_KM } from '@restaurant-coupon/core/stores/nearby';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import NativeMap, { Circle, type LatLng, Marker, type Region } from 'react-native-maps';
import { colors } from '@/constants/colors';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { cornersOf, type Frame, type MapView, viewBetween } from '@/utils/mapFrame';
import type { Pin } from '@/utils/mapPins';
import { clusterImage } from './clusterImage';
import type { MapCanvasProps } from './mapCanvasProps';

const MOVE_MS = 400;
const CENTRED = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function toRegion(frame: Frame): Region {
  const [from, to] = cornersOf(frame);
  return { ...toLatLng(frame.center), latitudeDelta: to.lat - from.lat, longitudeDelta: to.lng - from.lng };
}

function toView({ latitude, longitude, latitudeDelta, longitudeDelta }: Region, width: number): MapView {
  const corner = (side: number): Point => ({
    lat: latitude + side * latitudeDelta,
    lng: longitude + side * longitudeDelta,
  });
  return viewBetween(corner(-0.5), corner(0.5), width);
}

/** Stock and image markers only: marker views of our own are slow, and clipped on Android. */
function PinMarker({ pin, handlers }: { pin: Pin } & Pick<MapCanvasProps, 'handlers'>): ReactElement {
  const { t } = useTranslation();
  const shared = {
    identifier: pin.key,
    coordinate: toLatLng(pin.point),
    tracksViewChanges: false,
    stopPropagation: true,
    onPress: () => handlers?.onPinPress(pin),
  };
  if (pin.kind === 'cluster') {
    const label = t('stores.cluster', { count: pin.count });
    return <Marker {...shared} accessibilityLabel={label} image={clusterImage(pin.count)} anchor={CENTRED} />;
  }
  return (
    <Marker
      {...shared}
      accessibilityLabel={pin.store.name}
      title={pin.store.name}
      titleVisibility="adaptive"
      pinColor={pin.selected ? colors.star : colors.primary}
      zIndex={pin.selected ? 2 : 1}
      onCalloutPress={() => handlers?.onCalloutPress(pin)}
    />
  );
}

/** Apple Maps on iOS and Google Maps on Android. */
export function MapCanvas({
  label,
  frame,
  pins,
  covered,
  origin,
  user,
  handlers,
}: MapCanvasProps): ReactElement {
  const map = useRef<NativeMap>(null);
  const [ready, setReady] = useState(false);
  const [width, setWidth] = useState(0);
  const still = useReducedMotion();
  const shown = useRef<Frame>(null);

  // Android drops a move, or throws, if it comes before the map is both ready and laid out.
  useEffect(() => {
    if (!ready || width === 0 || shown.current === frame) return;
    map.current?.animateToRegion(toRegion(frame), still || !shown.current ? 0 : MOVE_MS);
    shown.current = frame;
  }, [frame, ready, width, still]);

  return (
    <NativeMap
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(frame)}
      mapPadding={ready ? { top: 0, bottom: 0, left: 0, right: 0, ...covered } : undefined}
      showsUserLocation={user !== undefined}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={handlers !== undefined}
      zoomEnabled={handlers !== undefined}
      userInterfaceStyle="light"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => {
        if (shown.current && region.longitudeDelta > 0) handlers?.onViewChange(toView(region, width));
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') handlers?.onGroundPress();
      }}
    >
      {origin && (
        <Circle
          center={toLatLng(origin)}
          radius={NEARBY_KM * 1000}
          strokeColor={colors.accent}
          strokeWidth={2}
        />
      )}
      {pins.map((pin) => (
        <PinMarker key={pin.key} pin={pin} handlers={handlers} />
      ))}
    </NativeMap>
  );
}
