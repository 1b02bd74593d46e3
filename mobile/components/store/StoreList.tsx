import type { Store } from '@restaurant-coupon/core/contract/catalog';
import type { Listing } from '@restaurant-coupon/core/stores/nearby';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View } from 'react-native';
import type { StoreFinder } from '@/hooks/useStoreFinder';
import { LocationBanner } from './LocationBanner';
import { NoStores } from './NoStores';
import { PlaceSuggestions } from './PlaceSuggestions';
import { RecentSearches } from './RecentSearches';
import { StoreRow } from './StoreRow';

interface Props {
  finder: StoreFinder;
  selectedId?: string;
  /** How much of the list's foot is below the edge of the screen. */
  hiddenHeight?: number;
  onOpen: (store: Store) => void;
  onShowOnMap?: (store: Store) => void;
}

const NEVER_ANCHOR = { disabled: true };
// In a browser any scroll counts as a drag, and the list scrolls itself at each keystroke.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

export function StoreList({
  finder,
  selectedId,
  hiddenHeight = 0,
  onOpen,
  onShowOnMap,
}: Props): ReactElement {
  const list = useRef<FlashListRef<Listing>>(null);
  const { results, now, question, query, lookup } = finder;
  const showRecent = finder.composing && !query;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [question, query, lookup, showRecent]);

  const reveal = useEffectEvent(async (id: string | undefined) => {
    const index = results.listings.findIndex(({ store }) => store.id === id);
    if (index < 0) return;
    await list.current?.scrollToIndex({ index, animated: false });
    // That measures the rows, but stops short of the last few, since it does not count the footer.
    const offset = list.current?.getLayout(index)?.y;
    if (offset !== undefined)
      list.current?.scrollToOffset({ offset, animated: false, skipFirstItemOffset: false });
  });
  useEffect(() => void reveal(selectedId), [selectedId]);

  return (
    <FlashList
      ref={list}
      data={results.listings}
      keyExtractor={({ store }) => store.id}
      renderItem={({ item }) => (
        <StoreRow
          listing={item}
          now={now}
          selected={item.store.id === selectedId}
          onOpen={onOpen}
          onShowOnMap={onShowOnMap}
        />
      )}
      ListHeaderComponent={
        <>
          {showRecent && <RecentSearches onChoose={finder.repeat} />}
          {finder.followsDevice && !query && <LocationBanner location={finder.location} />}
          <PlaceSuggestions finder={finder} />
          <NoStores finder={finder} />
        </>
      }
      ListFooterComponent={<View style={{ height: hiddenHeight }} />}
      maintainVisibleContentPosition={NEVER_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_KEYBOARD}
    />
  );
}
