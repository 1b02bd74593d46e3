import type { Store } from '@restaurant-coupon/core/contract/catalog';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { storePin } from '@/utils/mapPins';
import { MapCanvas } from './MapCanvas';

/** The browser's map has no streets, so it stands back until a station comes into view. */
const RADIUS_KM = Platform.OS === 'web' ? 0.8 : 0.25;

/** A still map of where one store is. */
export function StoreLocator({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const frame = useMemo(() => ({ center: store, radiusKm: RADIUS_KM }), [store]);
  const pins = useMemo(() => [storePin(store, false)], [store]);
  const pageDrawn = useAfterFrame(true);
  return (
    <View style={styles.picture}>
      {pageDrawn && <MapCanvas label={t('stores.mapOf', { store: store.name })} frame={frame} pins={pins} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.xl,
    borderWidth: 1,
    height: 152,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
