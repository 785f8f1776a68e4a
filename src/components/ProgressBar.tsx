import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../themes/ThemeProvider';
import { clampProgress, getProgressProps } from './progress';

interface ProgressBarProps {
  /** From 0 to 1; larger values draw a full bar. */
  progress: number;
  /** Omit where the text beside the bar gives the same figure. */
  label?: string;
  color?: string;
  height?: number;
}

export function ProgressBar({
  progress,
  label,
  color,
  height = 8,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isFilled, setIsFilled] = useState(isMotionReduced);
  useEffect(() => setIsFilled(true), []);
  return (
    <View
      {...getProgressProps(progress, label)}
      className="overflow-hidden rounded-full bg-track"
      style={{ height }}
    >
      {/* `Bar` spans only the completed part, because its own fill has a square end. */}
      <View style={{ width: `${clampProgress(progress) * 100}%` }}>
        <Bar
          progress={isFilled ? 1 : 0}
          width={null}
          height={height}
          borderWidth={0}
          borderRadius={height / 2}
          color={color ?? colors.primary}
          animated={!isMotionReduced}
          animationType="timing"
        />
      </View>
    </View>
  );
}
