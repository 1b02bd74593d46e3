import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { Listing } from '@restaurant-coupon/core/stores/nearby';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { GUTTER, radius, spacing } from '@/constants/layout';
import { useMyStore } from '@/hooks/useMyStore';
import { useOpenStatus } from '@/hooks/useOpenStatus';
import { routeToStore } from '@/services/outsideApps';
import { distanceText } from '@/utils/storeWording';
import { FEATURE_ICONS, featuresOf } from './featureIcons';
import { OpenState } from './OpenState';
import { StarButton } from './StarButton';

interface Props {
  listing: Listing;
  now: Instant;
  selected: boolean;
  onOpen: (store: Store) => void;
  /** Left out when there is no map. */
  onShowOnMap: ((store: Store) => void) | undefined;
}

export const StoreRow = memo(function StoreRow({
  listing: { store, km },
  now,
  selected,
  onOpen,
  onShowOnMap,
}: Props): ReactElement {
  const { t } = useTranslation();
  const status = useOpenStatus(store, now);
  const mine = useMyStore()?.id === store.id;
  const features = featuresOf(store);
  const distance = km === null ? '' : distanceText(km);

  const tile = (
    <>
      <View style={[styles.disc, selected && styles.selectedDisc]}>
        <Icon name="location" color={selected ? 'inverse' : 'primary'} />
      </View>
      {km !== null && (
        <Text variant="label" centered maxFontSizeMultiplier={1.4}>
          {distance}
        </Text>
      )}
    </>
  );

  return (
    <View testID={`store-row-${store.id}`} style={[styles.row, selected && styles.selectedRow]}>
      <View style={styles.line}>
        {onShowOnMap ? (
          <Touchable
            aria-label={`${distance} ${t('stores.showOnMap', { store: store.name })}`.trim()}
            onPress={() => onShowOnMap(store)}
            style={styles.tile}
          >
            {tile}
          </Touchable>
        ) : (
          <View style={styles.tile}>{tile}</View>
        )}
        <Touchable onPress={() => onOpen(store)} style={styles.words}>
          <View style={styles.name}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.shrinking}>
              {store.name}
            </Text>
            {mine && <Badge label={t('coupons.myStore')} tone="brand" />}
          </View>
          <OpenState status={status} />
          <View style={styles.facts}>
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.address}>
              {store.address}
            </Text>
            {features.map((feature) => (
              <View key={feature} role="img" aria-label={t(`stores.${feature}`)}>
                <Icon name={FEATURE_ICONS[feature]} size="sm" color="textSecondary" />
              </View>
            ))}
          </View>
        </Touchable>
        <View style={styles.star}>
          <StarButton store={store} />
        </View>
      </View>
      {selected && (
        <View style={styles.actions}>
          <Button
            label={t('stores.route')}
            icon="navigate"
            compact
            onPress={() => void routeToStore(store)}
            style={styles.action}
          />
          <Button
            label={t('stores.details')}
            variant="plain"
            compact
            onPress={() => onOpen(store)}
            style={[styles.action, styles.quietAction]}
          />
        </View>
      )}
    </View>
  );
});

const TILE_WIDTH = 76;

const styles = StyleSheet.create({
  row: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  selectedRow: { backgroundColor: colors.tint },
  line: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    gap: 2,
    minWidth: TILE_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  disc: { backgroundColor: colors.tint, borderRadius: radius.pill, padding: spacing.sm },
  selectedDisc: { backgroundColor: colors.star },
  words: { flex: 1, gap: 2, paddingRight: GUTTER, paddingVertical: spacing.md },
  name: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingRight: spacing.xxxl,
  },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
  facts: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  address: { flex: 1 },
  star: { position: 'absolute', right: spacing.xs, top: 2 },
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.md,
    paddingLeft: TILE_WIDTH,
    paddingRight: GUTTER,
  },
  action: { flex: 1 },
  quietAction: { backgroundColor: colors.background },
});
