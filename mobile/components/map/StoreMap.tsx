import type { Store } from '@restaurant-coupon/core/contract/catalog';
import { distanceKm, type Point } from '@restaurant-coupon/core/geo/distance';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/colors';
import { radius, shadows, spacing } from '@/constants/layout';
import type { MapCamera } from '@/hooks/useMapCamera';
import { type Frame, likelyView, type MapView } from '@/utils/mapFrame';
import { clusterStores } from '@/utils/mapPins';
import { MapCanvas } from './MapCanvas';
import type { Covered } from './mapCanvasProps';

interface Props {
  camera: MapCamera;
  origin: Point | undefined;
  user: Point | undefined;
  covered: Covered;
  onSelect: (store: Store | null) => void;
  onOpen: (store: Store) => void;
  onSearchArea: (view: Frame) => void;
}

/** Past this, a 20 km circle is a speck of what the map shows. */
const WIDEST_AREA_KM = 150;

function hasStrayed(view: MapView, searched: readonly Point[]): boolean {
  const slack = Math.min(view.radiusKm / 2, 10);
  return view.radiusKm < WIDEST_AREA_KM && searched.every((point) => distanceKm(point, view.center) > slack);
}

export function StoreMap({
  camera,
  origin,
  user,
  covered,
  onSelect,
  onOpen,
  onSearchArea,
}: Props): ReactElement {
  const { listings, frame, searched, selected, moveTo } = camera;
  const { t } = useTranslation();
  // A view reported before the latest move says nothing of where the diner is looking.
  const [report, setReport] = useState<{ view: MapView; frame: Frame }>();
  const view = report?.view;
  const pinsIn = useMemo(() => clusterStores(listings.map(({ store }) => store)), [listings]);
  const pins = useMemo(
    () => pinsIn(view ?? likelyView(frame), selected?.store),
    [pinsIn, view, frame, selected],
  );

  return (
    <>
      <MapCanvas
        label={t('stores.map')}
        frame={frame}
        pins={pins}
        covered={covered}
        origin={origin}
        user={user}
        handlers={{
          onViewChange: (seen) => setReport({ view: seen, frame }),
          onPinPress: (pin) => (pin.kind === 'store' ? onSelect(pin.store) : moveTo(pin.opened())),
          onCalloutPress: ({ store }) => onOpen(store),
          onGroundPress: () => onSelect(null),
        }}
      />
      {report?.frame === frame && hasStrayed(report.view, searched) && (
        <View style={[styles.offer, { top: covered.top }]}>
          <Button
            label={t('stores.searchArea')}
            icon="refresh"
            variant="plain"
            compact
            onPress={() => onSearchArea(report.view)}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { alignSelf: 'center', position: 'absolute' },
  button: {
    backgroundColor: colors.background,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
