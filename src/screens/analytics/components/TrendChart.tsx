import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../i18n/challengeText';
import { formatCompactNumber } from '../../../i18n/formatters';
import { getAxisTicks } from '../../../lib/chartAxis';
import type { IsoDate } from '../../../lib/dates';
import { formatDate, formatNumber } from '../../../lib/format';
import { useTheme } from '../../../themes/ThemeProvider';

const HEIGHT = 164;
const PLOT = { left: 42, right: 8, top: 34, bottom: HEIGHT - 8 };
const TOOLTIP_OFFSET = 34;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrendPoint {
  date: IsoDate;
  value: number;
}

/** A line chart whose dates are read by dragging, or by a screen reader's adjust gesture. */
export function TrendChart({
  title,
  points,
}: {
  title: string;
  points: TrendPoint[];
}): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'trend' });
  const [width, setWidth] = useState(0);
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<IsoDate>();

  const peak = points.reduce((highest, point) =>
    point.value > highest.value ? point : highest,
  );
  const selected = points.find(({ date }) => date === selectedDate) ?? peak;
  const selectedIndex = points.indexOf(selected);
  const selectedText = joinDetails(
    formatDate(selected.date),
    formatNumber(selected.value),
  );
  const lastIndex = points.length - 1;
  const ticks = getAxisTicks(peak.value);
  const plotWidth = width - PLOT.left - PLOT.right;
  const getX = (index: number): number =>
    PLOT.left + plotWidth * (lastIndex === 0 ? 0.5 : index / lastIndex);
  const getY = (value: number): number =>
    PLOT.bottom - (PLOT.bottom - PLOT.top) * (value / ticks[2]);

  const selectIndex = (index: number): void =>
    setSelectedDate(points[Math.min(Math.max(index, 0), lastIndex)]?.date);
  const selectTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    selectIndex(
      Math.round(((nativeEvent.locationX - PLOT.left) / plotWidth) * lastIndex),
    );
  const labelledPoints = points.filter(
    (_, index) =>
      index === 0 ||
      index === lastIndex ||
      (lastIndex > 2 && index === Math.floor(lastIndex / 2)),
  );

  return (
    <View className="-mt-2">
      <View aria-hidden style={{ height: HEIGHT }}>
        {width > 0 && (
          <Plot
            width={width}
            coordinates={points.map(({ value }, index) => [
              getX(index),
              getY(value),
            ])}
            gridLines={ticks.map(getY)}
            selectedIndex={selectedIndex}
          />
        )}
        {ticks.map(tick => (
          <Text
            key={tick}
            variant="micro"
            className="absolute"
            style={{ top: getY(tick) - 8 }}
          >
            {formatCompactNumber(tick)}
          </Text>
        ))}
        <View
          onLayout={event => setTooltipWidth(event.nativeEvent.layout.width)}
          className="absolute rounded-[8px] bg-text px-2.5 py-1"
          style={{
            top: getY(selected.value) - TOOLTIP_OFFSET,
            left: Math.max(
              Math.min(
                getX(selectedIndex) - tooltipWidth / 2,
                width - tooltipWidth,
              ),
              PLOT.left,
            ),
          }}
        >
          <Text variant="micro" color="surface" numberOfLines={1}>
            {selectedText}
          </Text>
        </View>
      </View>
      <View
        aria-hidden
        className="flex-row justify-between"
        style={{ paddingLeft: PLOT.left }}
      >
        {labelledPoints.map(({ date }) => (
          <Text key={date} variant="micro">
            {formatDate(date)}
          </Text>
        ))}
      </View>
      <View
        accessible
        // iOS gives no adjustable trait to role="slider".
        accessibilityRole="adjustable"
        aria-label={t('summary', {
          title,
          value: formatNumber(peak.value),
          date: formatDate(peak.date),
        })}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={selectedText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(
            selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
          )
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderStart={selectTouch}
        onResponderMove={selectTouch}
        className="absolute inset-0"
      />
    </View>
  );
}

interface PlotProps {
  width: number;
  coordinates: [number, number][];
  gridLines: number[];
  selectedIndex: number;
}

function Plot({
  width,
  coordinates,
  gridLines,
  selectedIndex,
}: PlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const [selectedX, selectedY] = coordinates[selectedIndex] ?? [];
  return (
    <Svg width={width} height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.28} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {gridLines.map(y => (
        <Line
          key={y}
          x1={PLOT.left}
          x2={width - PLOT.right}
          y1={y}
          y2={y}
          stroke={colors.track}
        />
      ))}
      <Path
        d={area().y0(PLOT.bottom).curve(curveMonotoneX)(coordinates) ?? ''}
        fill={`url(#${gradientId})`}
      />
      <Path
        d={line().curve(curveMonotoneX)(coordinates) ?? ''}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Circle
        cx={selectedX}
        cy={selectedY}
        r={5}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={3}
      />
    </Svg>
  );
}
