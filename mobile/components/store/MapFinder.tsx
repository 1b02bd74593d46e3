import type { Store } from '@restaurant-coupon/core/contract/catalog';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { RecentreButton } from '@/components/map/RecentreButton';
import { StoreMap } from '@/components/map/StoreMap';
import { colors } from '@/constants/colors';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useStoreFinder } from '@/hooks/useStoreFinder';
import { openStore } from '@/utils/storeRoutes';
import { ListSheet, SHEET_HEAD_HEIGHT, type Stop } from './ListSheet';
import { ResultsHeading } from './ResultsHeading';
import { SearchBar } from './SearchBar';
import { StoreList } from './StoreList';

const HALF_SHARE = 0.52;

/** The map, with the search bar floating over it and the list in a sheet. */
export function MapFinder({ stores }: { stores: readonly Store[] }): ReactElement {
  const finder = useStoreFinder(stores);
  const camera = useMapCamera(finder);
  const [restingStop, setRestingStop] = useState<Stop>('half');
  const [height, setHeight] = useState(0);
  const [barHeight, setBarHeight] = useState(0);
  const sheetTop = useSharedValue(0);

  const stop = finder.composing ? 'full' : restingStop;
  const full = height - barHeight;
  const heights = { peek: SHEET_HEAD_HEIGHT, half: Math.round(full * HALF_SHARE), full };
  const measured = barHeight > 0 && heights.half > heights.peek;

  const rest = (next: Stop): void => {
    finder.stopComposing();
    setRestingStop(next);
  };
  const open = (store: Store): void => {
    finder.rememberQuery();
    camera.select(store);
    rest(restingStop);
    openStore(store);
  };

  return (
    <GestureHandlerRootView style={styles.page}>
      <View
        testID="store-finder"
        style={styles.page}
        onLayout={({ nativeEvent }) => setHeight((known) => nativeEvent.layout.height || known)}
      >
        <View
          testID="store-search-bar"
          style={styles.bar}
          onLayout={({ nativeEvent }) => setBarHeight((known) => nativeEvent.layout.height || known)}
        >
          <SearchBar finder={finder} />
        </View>
        {measured && (
          <>
            <StoreMap
              camera={camera}
              origin={finder.origin?.point}
              user={finder.location.point ?? undefined}
              covered={{ top: barHeight, bottom: Math.min(heights[stop], heights.half) }}
              onSelect={(store) => {
                camera.select(store);
                rest(store ? 'half' : restingStop);
              }}
              onOpen={open}
              onSearchArea={finder.searchArea}
            />
            <RecentreButton
              sheetTop={sheetTop}
              highest={height - heights.half}
              locating={finder.location.locating}
              following={finder.origin?.kind === 'device'}
              onPress={finder.recentre}
            />
            <ListSheet
              stop={stop}
              heights={heights}
              top={sheetTop}
              heading={<ResultsHeading finder={finder} />}
              onStop={(next) => {
                if (next !== stop) rest(next);
              }}
            >
              <StoreList
                finder={finder}
                selectedId={camera.selected?.id}
                hiddenHeight={full - heights[stop]}
                onOpen={open}
                onShowOnMap={(store) => {
                  camera.visit(store);
                  rest('half');
                }}
              />
            </ListSheet>
          </>
        )}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface, flex: 1, overflow: 'hidden' },
  bar: { pointerEvents: 'box-none', zIndex: 1 },
});
