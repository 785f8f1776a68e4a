import { useEffect, useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const EXIT_DURATION_MS = 180;
const SPRING_CONFIG = { duration: 320, dampingRatio: 1 };
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

interface SheetMotion {
  /** Stays true while the sheet slides out. */
  isVisible: boolean;
  panGesture: ReturnType<typeof usePanGesture>;
  panelStyle: AnimatedStyle<ViewStyle>;
  scrimStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in and out with `isOpen`, and calls `onClose` when it is dragged down. */
export function useSheetMotion(
  isOpen: boolean,
  onClose: () => void,
): SheetMotion {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [hasPendingExit, setHasPendingExit] = useState(false);
  const openness = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  if (isOpen && !isMotionReduced && !hasPendingExit) {
    setHasPendingExit(true);
  }

  useEffect(() => {
    openness.set(
      isOpen
        ? withSpring(1, SPRING_CONFIG)
        : withTiming(0, { duration: EXIT_DURATION_MS }),
    );
  }, [isOpen, openness]);

  useEffect(() => {
    if (isOpen || !hasPendingExit) {
      return undefined;
    }
    const timer = setTimeout(() => setHasPendingExit(false), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, hasPendingExit]);

  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: 10,
    onUpdate: event => dragOffset.set(Math.max(event.translationY, 0)),
    onDeactivate: event => {
      dragOffset.set(withSpring(0, SPRING_CONFIG));
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        onClose();
      }
    },
  });

  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateY: (1 - openness.get()) * height + dragOffset.get() },
    ],
  }));
  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: openness.get(),
  }));

  return {
    isVisible: isOpen || hasPendingExit,
    panGesture,
    panelStyle,
    scrimStyle,
  };
}
