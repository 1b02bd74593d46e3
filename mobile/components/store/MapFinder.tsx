import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { Store } from '@restaurant-coupon/core/contract/catalog';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { RecentreButton } from '@/components/map/RecentreButton';
import { StoreMap } from '@/components/map/StoreMap';
import { colors } from '@/constants/colors';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useStoreFinder } from '@/hooks/useStoreFinder';
import { ListSheet, SHEET_HEAD_HEIGHT, type Stop } from './ListSheet';
import { ResultsHeading } from './ResultsHeading';
import { SearchBar } from './SearchBar';
import { StoreList } from './StoreList';

const HALF_SHARE = 0.52;
/** Room for the selected store with its buttons, even on a small phone. */
const LEAST_HALF = SHEET_HEAD_HEIGHT + 140;

/** The map, with the search bar floating over it and the list in a sheet. */
export function MapFinder({ stores }: { stores: readonly Store[] }): ReactElement {
  const finder = useStoreFinder(stores);
  const camera = useMapCamera(finder);
  const scrollable = useBottomSheetScrollableCreator();
  const [resting, setResting] = useState({ stop: 'half' as Stop, choices: 0 });
  const [height, setHeight] = useState(0);
  const [barHeight, setBarHeight] = useState(0);
  const sheetTop = useSharedValue(0);

  // A newly chosen place is shown on the map, wherever the sheet was left.
  const restingStop = resting.choices === finder.choices ? resting.stop : 'half';
  const stop = finder.field.composing ? 'full' : restingStop;
  const full = height - barHeight;
  const half = Math.round(Math.min(Math.max(full * HALF_SHARE, LEAST_HALF), full * 0.65));
  const heights = { peek: SHEET_HEAD_HEIGHT, half, full };
  const measured = barHeight > 0 && half > heights.peek;
  // A map is slow to set up, so the list goes first.
  const listDrawn = useAfterFrame(measured);

  const rest = (next: Stop): void => {
    finder.field.stopComposing();
    setResting({ stop: next, choices: finder.choices });
  };
  const open = (store: Store): void => {
    // The diner comes back to the list as it was.
    rest(stop);
    finder.open(store);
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
            {listDrawn && (
              <StoreMap
                camera={camera}
                origin={finder.origin?.point}
                user={finder.location.point ?? undefined}
                covered={{ top: barHeight, bottom: Math.min(heights[stop], half) }}
                onSelect={(store) => {
                  camera.select(store);
                  rest(store ? 'half' : restingStop);
                }}
                onOpen={open}
                onSearchArea={finder.searchArea}
              />
            )}
            <RecentreButton
              sheetTop={sheetTop}
              highest={height - half}
              locating={finder.location.locating}
              following={finder.origin?.kind === 'device'}
              onPress={finder.recentre}
            />
            <ListSheet
              stop={stop}
              heights={heights}
              top={sheetTop}
              heading={<ResultsHeading finder={finder} />}
              onStop={rest}
            >
              <StoreList
                finder={finder}
                selected={finder.field.composing ? undefined : camera.selected}
                renderScrollComponent={scrollable}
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
