import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/colors';
import { GUTTER, radius, spacing } from '@/constants/layout';

const STOPS = ['peek', 'half', 'full'] as const;
export type Stop = (typeof STOPS)[number];

export const SHEET_HEAD_HEIGHT = 72;
/** With a mouse, a row that is dragged along under the pointer would be clicked. */
const DRAGGED_BY_LIST = Platform.OS !== 'web' || matchMedia('(pointer: coarse)').matches;

interface Props {
  stop: Stop;
  heights: Record<Stop, number>;
  /** Follows the sheet's top edge. */
  top: SharedValue<number>;
  heading: ReactNode;
  onStop: (stop: Stop) => void;
  children: ReactNode;
}

// The sheet takes its handle as a component, which would be remounted if it closed over props.
const HeadContent = createContext<ReactNode>(null);

function Head(): ReactElement {
  return (
    <View testID="store-sheet-head" style={styles.head}>
      <View style={styles.grip} />
      <View style={styles.headLine}>{use(HeadContent)}</View>
    </View>
  );
}

/** A drag anywhere moves the sheet, and scrolls the list once the sheet is full. */
export function ListSheet({ stop, heights, top, heading, onStop, children }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<BottomSheet>(null);
  const { peek, half, full } = heights;
  const snapPoints = useMemo(() => [peek, half, full], [peek, half, full]);
  const arrived = useRef<Stop>(null);
  useEffect(() => {
    // Sending the sheet to where a finger has brought it would fight the rest of the drag.
    if (arrived.current !== stop) sheet.current?.snapToIndex(STOPS.indexOf(stop));
    arrived.current = null;
  }, [stop, snapPoints]);

  // The sheet's own onChange is silent when it is dragged all the way to a stop, with nothing left to animate.
  const index = useSharedValue(-1);
  const arrive = (reached: Stop): void => {
    if (reached === stop) return;
    arrived.current = reached;
    onStop(reached);
  };
  useAnimatedReaction(
    () => STOPS[index.get()],
    (reached, before) => {
      if (reached && before !== null && reached !== before) scheduleOnRN(arrive, reached);
    },
  );

  const expanded = stop === 'full';
  const head = (
    <>
      {heading}
      <IconButton
        icon={expanded ? 'map-outline' : 'list'}
        color="primary"
        label={t(expanded ? 'stores.collapseList' : 'stores.expandList')}
        onPress={() => onStop(expanded ? 'half' : 'full')}
      />
    </>
  );

  return (
    <HeadContent value={head}>
      <BottomSheet
        ref={sheet}
        index={STOPS.indexOf('half')}
        snapPoints={snapPoints}
        animatedPosition={top}
        animatedIndex={index}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={DRAGGED_BY_LIST}
        enableOverDrag={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Head}
        backgroundComponent={null}
        style={styles.sheet}
      >
        <View style={{ height: full - SHEET_HEAD_HEIGHT }}>{children}</View>
      </BottomSheet>
    </HeadContent>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    boxShadow: '0 -2px 10px rgba(0, 0, 0, 0.12)',
  },
  head: { borderBottomColor: colors.border, borderBottomWidth: 1, height: SHEET_HEAD_HEIGHT },
  grip: {
    alignSelf: 'center',
    backgroundColor: colors.border,
    borderRadius: radius.pill,
    height: 5,
    marginTop: 6,
    width: 40,
  },
  headLine: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    paddingLeft: GUTTER,
    paddingRight: spacing.xs,
  },
});
