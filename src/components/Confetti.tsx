import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { KIND_STYLES } from '../themes/challengeKinds';

const COLORS = Object.values(KIND_STYLES).map(({ color }) => color);
const PIECE_COUNT = 28;
const DURATION_MS = 1400;
/** Successive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE = 2.39996;
const FALL_DISTANCE = 50;

function ConfettiPiece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const angle = index * GOLDEN_ANGLE;
  const distance = 60 + index * 4;
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: 1 - time ** 4,
      transform: [
        { translateX: Math.cos(angle) * distance * time },
        {
          translateY:
            (Math.sin(angle) * distance * time) / 2 + FALL_DISTANCE * time ** 3,
        },
        { rotate: `${angle + time * 8}rad` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.piece,
        { backgroundColor: COLORS[index % COLORS.length] },
        motionStyle,
      ]}
    />
  );
}

/** One burst from the center of its parent, on mount. It renders nothing under Reduce Motion. */
export function Confetti(): ReactElement | null {
  const progress = useSharedValue(0);
  useEffect(
    () =>
      progress.set(
        withTiming(1, {
          duration: DURATION_MS,
          easing: Easing.out(Easing.quad),
        }),
      ),
    [progress],
  );
  if (useReducedMotion()) {
    return null;
  }
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center overflow-hidden"
    >
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
