import { NEARBY_KM } from '@restaurant-coupon/core/stores/nearby';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { StoreFinder } from '@/hooks/useStoreFinder';
import { shortened } from '@/utils/storeWording';

function titleOf({ results, origin, field, filters }: StoreFinder, t: TFunction): string {
  if (results.kind === 'names') return t('stores.matching', { query: shortened(field.query) });
  if (filters.includes('starred')) return t('stores.starredStores');
  if (!origin) return t('stores.everywhere');
  if (origin.kind !== 'place') return t(origin.kind === 'device' ? 'stores.nearYou' : 'stores.nearArea');
  return t(origin.place.approximate ? 'stores.aroundPlace' : 'stores.nearPlace', {
    place: origin.place.label,
  });
}

function summaryOf({ results, origin, location, followsDevice, lookup }: StoreFinder, t: TFunction): string {
  const count = results.listings.length;
  if (results.kind === 'names') {
    if (lookup.status === 'answered' && lookup.places.length > 0) return t('stores.whichPlace');
    if (count === 0) return t('stores.noName');
  } else if (followsDevice && location.locating && !location.point) return t('stores.locating');
  if (results.kind === 'beyond') return t('stores.noneWithin', { km: NEARBY_KM });
  if (results.kind === 'nearby') return t('stores.countWithin', { count, km: NEARBY_KM });
  if (!origin || count === 0) return t('stores.countAll', { count });
  const from =
    origin.kind === 'place'
      ? origin.place.name
      : t(origin.kind === 'device' ? 'stores.fromYou' : 'stores.fromArea');
  return t('stores.countFrom', { count, origin: from });
}

/** Says what the list holds, and from where its distances are measured. */
export function ResultsHeading({ finder }: { finder: StoreFinder }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.words}>
      <Text role="heading" aria-level={2} variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {titleOf(finder, t)}
      </Text>
      <Text variant="small" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {summaryOf(finder, t)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1, flexGrow: 1 },
});
