import { MAX_QUERY_LENGTH, type Place } from '@restaurant-coupon/core/contract/places';
import { distanceKm } from '@restaurant-coupon/core/geo/distance';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { GUTTER, spacing, TOUCH_TARGET } from '@/constants/layout';
import type { StoreFinder } from '@/hooks/useStoreFinder';
import { namesakesFirst } from '@/utils/finderResults';
import { distanceText, shortened } from '@/utils/storeWording';
import { ListNote } from './ListNote';

function PlaceRows({ places, finder }: { places: Place[]; finder: StoreFinder }): ReactElement {
  const { t } = useTranslation();
  const here = finder.location.point;
  return (
    <View style={styles.ruled}>
      {namesakesFirst(places, here ?? finder.origin?.point ?? null).map((place) => (
        <Row
          key={`${place.label}:${place.lat}:${place.lng}`}
          icon={place.kind === 'station' ? 'train-outline' : 'location-outline'}
          label={place.label}
          detail={[
            t(`stores.kind_${place.kind}`),
            ...(here ? [distanceText(distanceKm(here, place))] : []),
          ].join(' · ')}
          onPress={() => finder.choosePlace(place)}
        />
      ))}
    </View>
  );
}

/** The places that were passed over, folded away above the stores of the one that was taken. */
function OtherPlaces({ places, finder }: { places: Place[]; finder: StoreFinder }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={[styles.strip, styles.ruled]}>
        <Text variant="label" color="primary" style={styles.words}>
          {t('stores.otherPlaces', { count: places.length })}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size="sm" color="primary" />
      </Touchable>
      {open && <PlaceRows places={places} finder={finder} />}
    </>
  );
}

/** Everything to do with taking the typed text as a place: the offer, the wait, a failure, and namesakes. */
export function PlaceSuggestions({ finder }: { finder: StoreFinder }): ReactElement | null {
  const { t } = useTranslation();
  const { lookup, origin, searchPlace } = finder;
  const { query } = finder.field;
  switch (lookup.status) {
    case 'idle':
    case 'searching': {
      if (!query) return null;
      const busy = lookup.status === 'searching';
      return (
        <View style={styles.ruled}>
          <Row
            icon="map-outline"
            label={busy ? t('stores.searchingPlace') : t('stores.searchAround', { query: shortened(query) })}
            right={busy ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
            onPress={searchPlace}
          />
        </View>
      );
    }
    case 'tooLong':
      return (
        <ListNote icon="alert-circle-outline" title={t('stores.tooLong', { limit: MAX_QUERY_LENGTH })} />
      );
    case 'failed':
      return (
        <ListNote
          icon="cloud-offline-outline"
          title={lookup.refusal ?? t('stores.placeFailed')}
          action={{ label: t('common.retry'), onPress: searchPlace }}
        />
      );
    case 'answered': {
      if (!query) {
        const taken = origin?.kind === 'place' ? origin.place : undefined;
        const others = lookup.places.filter((place) => place !== taken);
        return others.length > 0 ? <OtherPlaces key={taken?.label} places={others} finder={finder} /> : null;
      }
      if (lookup.places.length > 0) return <PlaceRows places={lookup.places} finder={finder} />;
      // With no names either, the list says "No stores found".
      if (finder.results.listings.length === 0) return null;
      return <ListNote icon="map-outline" title={t('stores.noPlace')} />;
    }
  }
}

const styles = StyleSheet.create({
  ruled: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  strip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    flexDirection: 'row',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.xs,
  },
  words: { flex: 1 },
});
