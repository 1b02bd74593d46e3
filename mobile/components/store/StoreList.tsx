import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { Listing } from '@restaurant-coupon/core/stores/nearby';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { Platform, View } from 'react-native';
import { List } from '@/components/ui/List';
import { useStableHandler } from '@/hooks/useStableHandler';
import type { StoreFinder } from '@/hooks/useStoreFinder';
import { LocationBanner } from './LocationBanner';
import { NoStores } from './NoStores';
import { PlaceSuggestions } from './PlaceSuggestions';
import { RecentSearches } from './RecentSearches';
import { StoreRow } from './StoreRow';

interface Props extends Pick<FlashListProps<Listing>, 'renderScrollComponent'> {
  finder: StoreFinder;
  /** The store chosen on the map. It heads the list, which does not scroll until its sheet is full. */
  selected?: Listing;
  /** How much of the list's foot is below the edge of the screen. */
  hiddenHeight?: number;
  onOpen: (store: Store) => void;
  onShowOnMap?: (store: Store) => void;
}

// In a browser any scroll counts as a drag, and the list scrolls itself at each keystroke.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

export function StoreList(props: Props): ReactElement {
  const { finder, selected, hiddenHeight = 0, renderScrollComponent } = props;
  // So that a keystroke, or a move of the sheet, redraws only the rows that change.
  const onOpen = useStableHandler(props.onOpen);
  const showOnMap = useStableHandler(props.onShowOnMap);
  const list = useRef<FlashListRef<Listing>>(null);
  const { results, now, question, lookup } = finder;
  const { query, composing } = finder.field;
  const showRecent = composing && !query;
  const selectedId = selected?.store.id;
  const others = useMemo(
    () => results.listings.filter(({ store }) => store.id !== selectedId),
    [results, selectedId],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [question, query, lookup, showRecent, selectedId]);

  const row = (listing: Listing): ReactElement => (
    <StoreRow
      listing={listing}
      now={now}
      selected={listing === selected}
      onOpen={onOpen}
      onShowOnMap={props.onShowOnMap && showOnMap}
    />
  );

  return (
    <List
      ref={list}
      data={others}
      keyExtractor={({ store }) => store.id}
      renderItem={({ item }) => row(item)}
      renderScrollComponent={renderScrollComponent}
      ListHeaderComponent={
        <>
          {selected && row(selected)}
          {showRecent && <RecentSearches onChoose={finder.repeat} />}
          {finder.followsDevice && !query && <LocationBanner location={finder.location} />}
          <PlaceSuggestions finder={finder} />
          <NoStores finder={finder} />
        </>
      }
      ListFooterComponent={<View style={{ height: hiddenHeight }} />}
      keyboardDismissMode={DISMISS_KEYBOARD}
    />
  );
}
