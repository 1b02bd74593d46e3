import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Line, Path, Polygon } from 'react-native-svg';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const WOOD = '#C8935A';
const DARK_WOOD = '#8F6234';
const GOLD = '#F2B824';

const WIDTH = 260;
const HEIGHT = 210;
const WHEEL = 168;
const AXLE = { x: 112, y: 88 };
const BALL = 22;
const TURN = 700;

const CORNERS = Array.from({ length: 8 }, (_, corner) => {
  const angle = ((corner + 0.5) * Math.PI) / 4;
  return { x: 78 * Math.cos(angle), y: 78 * Math.sin(angle) };
});
const OCTAGON = CORNERS.map(({ x, y }) => `${x},${y}`).join(' ');
const WHEEL_BOX = `${-WHEEL / 2} ${-WHEEL / 2} ${WHEEL} ${WHEEL}`;

interface Props {
  spinning: boolean;
  /** The ball in the tray: gold for a win, white otherwise, none before the draw. */
  won: boolean | undefined;
}

/** A garapon, the hand-turned drum of shopping-street lotteries. */
export function Drum({ spinning, won }: Props): ReactElement {
  const still = useReducedMotion();
  const turns = useSharedValue(0);
  const fall = useSharedValue(0);
  const dropped = won !== undefined;

  useEffect(() => {
    const angle = turns.get();
    if (still) turns.set(0);
    else if (spinning)
      turns.set(withRepeat(withTiming(angle + 1, { duration: TURN, easing: Easing.linear }), -1));
    else turns.set(withTiming(Math.ceil(angle), { duration: TURN, easing: Easing.out(Easing.quad) }));
  }, [spinning, still, turns]);
  useEffect(() => {
    fall.set(dropped && !still ? withTiming(1, { duration: 900, easing: Easing.linear }) : Number(dropped));
  }, [dropped, still, fall]);

  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${turns.get() * 360}deg` }] }));
  const falling = useAnimatedStyle(() => ({
    transform: [
      { translateX: -52 * (1 - fall.get()) },
      { translateY: -56 * (1 - Easing.bounce(fall.get())) },
    ],
  }));

  return (
    <View aria-hidden style={styles.scene}>
      {dropped && (
        <Animated.View style={[styles.ball, { backgroundColor: won ? GOLD : colors.background }, falling]} />
      )}
      <Animated.View style={[styles.wheel, turning]}>
        <Svg width={WHEEL} height={WHEEL} viewBox={WHEEL_BOX}>
          <Polygon
            points={OCTAGON}
            fill={colors.primary}
            stroke={colors.deep}
            strokeWidth={7}
            strokeLinejoin="round"
          />
          {CORNERS.map(({ x, y }, corner) => (
            <G key={corner}>
              <Line x2={x} y2={y} stroke={colors.deep} strokeWidth={2} />
              <Circle cx={x * 0.84} cy={y * 0.84} r={4} fill={GOLD} />
            </G>
          ))}
          <Circle r={30} fill={colors.accent} />
        </Svg>
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path
            d={`M72 192L${AXLE.x} ${AXLE.y}L152 192`}
            fill="none"
            stroke={WOOD}
            strokeWidth={13}
            strokeLinejoin="round"
          />
          <Path d="M178 180h70l-7 13h-56z" fill={WOOD} />
          <Path d="M22 198h222" stroke={DARK_WOOD} strokeWidth={15} strokeLinecap="round" />
        </Svg>
      </View>
      <Animated.View style={[styles.wheel, turning]}>
        <Svg width={WHEEL} height={WHEEL} viewBox={WHEEL_BOX}>
          <Line x2={34} y2={-30} stroke={GOLD} strokeWidth={7} />
          <Circle r={11} fill={GOLD} stroke={DARK_WOOD} strokeWidth={2} />
          <Circle cx={34} cy={-30} r={10} fill={colors.danger} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center', height: HEIGHT, width: WIDTH },
  wheel: { left: AXLE.x - WHEEL / 2, position: 'absolute', top: AXLE.y - WHEEL / 2 },
  ball: {
    borderColor: DARK_WOOD,
    borderRadius: radius.pill,
    borderWidth: 2,
    height: BALL,
    left: 202,
    position: 'absolute',
    top: 161,
    width: BALL,
  },
});
