import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../themes/ThemeProvider';
import { clampProgress, getProgressProps } from './progress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1; larger values draw a full ring. */
  progress: number;
  size: number;
  thickness?: number;
  /** Omit where the text beside the ring gives the same figure. */
  label?: string;
  color?: string;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  thickness = size / 10,
  label,
  color,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const target = clampProgress(progress);
  const drawnProgress = useSharedValue(useReducedMotion() ? target : 0);
  useEffect(
    () => drawnProgress.set(withTiming(target, { duration: 600 })),
    [drawnProgress, target],
  );

  const center = size / 2;
  const radius = (size - thickness) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth: thickness,
    fill: 'none',
  };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnProgress.get()),
  }));

  return (
    <View
      {...getProgressProps(progress, label)}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.track} />
        {target > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={color ?? colors.primary}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {children}
      </View>
    </View>
  );
}
