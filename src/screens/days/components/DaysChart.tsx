import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '../../../components/Text';
import type { IsoDate } from '../../../lib/dates';
import { formatDate } from '../../../lib/format';
import { useTheme } from '../../../themes/ThemeProvider';

const HEIGHT = 120;
const MAX_BAR_WIDTH = 22;
/** A date without a value still shows its position. */
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_RATIO = 0.66;
const BELOW_TARGET_OPACITY = 0.45;

interface DaysChartProps {
  /** Consecutive dates, oldest first. */
  bars: { date: IsoDate; value: number }[];
  target: number | null;
  color: string;
  /** The chart's text equivalent. */
  label: string;
}

export function DaysChart({
  bars,
  target,
  color,
  label,
}: DaysChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(target ?? 0, ...bars.map(bar => bar.value)) || 1;
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const getHeight = (value: number): number =>
    Math.max((value / maxValue) * (HEIGHT - 1), MIN_BAR_HEIGHT);
  const labelledBars = bars.filter(
    (_, index) => index === 0 || index === bars.length - 1,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      className="gap-1.5"
    >
      <Svg width={width} height={HEIGHT}>
        {bars.map(({ date, value }, index) => (
          <Rect
            key={date}
            x={index * slotWidth + (slotWidth - barWidth) / 2}
            y={HEIGHT - getHeight(value)}
            width={barWidth}
            height={getHeight(value)}
            rx={Math.min(barWidth / 2, 6)}
            fill={value > 0 ? color : colors.track}
            opacity={
              value > 0 && value < (target ?? 0) ? BELOW_TARGET_OPACITY : 1
            }
          />
        ))}
        {target !== null && (
          <Line
            x2={width}
            y1={HEIGHT - getHeight(target)}
            y2={HEIGHT - getHeight(target)}
            stroke={colors.textMuted}
            strokeDasharray="4 4"
          />
        )}
      </Svg>
      <View className="flex-row justify-between">
        {labelledBars.map(({ date }) => (
          <Text
            key={date}
            variant="micro"
            className="text-center"
            style={{ minWidth: slotWidth }}
          >
            {formatDate(date)}
          </Text>
        ))}
      </View>
    </View>
  );
}
