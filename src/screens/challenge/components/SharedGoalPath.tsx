import camping from '@iconify-icons/fluent-emoji-flat/camping';
import chequeredFlag from '@iconify-icons/fluent-emoji-flat/chequered-flag';
import evergreenTree from '@iconify-icons/fluent-emoji-flat/evergreen-tree';
import house from '@iconify-icons/fluent-emoji-flat/house-with-garden';
import mountain from '@iconify-icons/fluent-emoji-flat/snow-capped-mountain';
import clsx from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import type { Challenge } from '../../../api/challenges';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { clampProgress } from '../../../components/progress';
import { Text } from '../../../components/Text';
import { formatQuantity } from '../../../i18n/formatters';
import { isDecimalMetric } from '../../../lib/challengeKinds';
import { getGoalPercentage } from '../../../lib/challengeProgress';
import { formatPercent } from '../../../lib/format';
import { KIND_STYLES } from '../../../themes/challengeKinds';
import { applyOpacity } from '../../../themes/palettes';
import { useTheme } from '../../../themes/ThemeProvider';

const MILESTONES = [
  { fraction: 0, illustration: house },
  { fraction: 0.25, illustration: evergreenTree },
  { fraction: 0.5, illustration: camping },
  { fraction: 0.75, illustration: mountain },
  { fraction: 1, illustration: chequeredFlag },
];

const HEIGHT = 170;
const SIDE_MARGIN = 30;
const WAVE_AMPLITUDE = 36;
const SEGMENT_COUNT = 80;
const MARKER_SIZE = 40;

interface Point {
  x: number;
  y: number;
}

/** The point at `fraction` of a cosine curve with a milestone at each extremum. */
function getPathPoint(fraction: number, width: number): Point {
  return {
    x: SIDE_MARGIN + fraction * (width - 2 * SIDE_MARGIN),
    y:
      HEIGHT / 2 +
      WAVE_AMPLITUDE * Math.cos(fraction * (MILESTONES.length - 1) * Math.PI),
  };
}

function getPolylinePoints(endFraction: number, width: number): string {
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const { x, y } = getPathPoint((endFraction * index) / SEGMENT_COUNT, width);
    return `${x},${y}`;
  }).join(' ');
}

function Marker({
  point,
  borderColor,
  children,
}: {
  point: Point;
  borderColor: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className="absolute h-10 w-10 items-center justify-center rounded-full border-[3px] bg-surface"
      style={{
        left: point.x - MARKER_SIZE / 2,
        top: point.y - MARKER_SIZE / 2,
        borderColor,
      }}
    >
      {children}
    </View>
  );
}

function PathDrawing({
  fraction,
  width,
  color,
}: {
  fraction: number;
  width: number;
  color: string;
}): ReactElement {
  const { colors } = useTheme();
  const position = getPathPoint(fraction, width);
  const lineProps = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <Polyline
          {...lineProps}
          points={getPolylinePoints(1, width)}
          stroke={colors.surface}
          strokeWidth={14}
        />
        <Polyline
          {...lineProps}
          points={getPolylinePoints(1, width)}
          stroke={colors.textMuted}
          strokeWidth={2}
          strokeDasharray={[1, 7]}
        />
        <Polyline
          {...lineProps}
          points={getPolylinePoints(fraction, width)}
          stroke={color}
          strokeWidth={8}
        />
        <Circle
          cx={position.x}
          cy={position.y}
          r={9}
          fill={color}
          stroke={colors.surface}
          strokeWidth={3}
        />
      </Svg>
      {MILESTONES.map((milestone, index) => (
        <Marker
          key={milestone.fraction}
          point={getPathPoint(milestone.fraction, width)}
          borderColor={fraction >= milestone.fraction ? color : colors.track}
        >
          <Illustration source={milestone.illustration} size={24} />
          <Text
            variant="micro"
            weight="medium"
            color="text"
            className={clsx(
              'absolute w-14 text-center',
              index % 2 === 0 ? 'top-10' : 'bottom-10',
            )}
          >
            {formatPercent(milestone.fraction * 100, 0)}
          </Text>
        </Marker>
      ))}
    </>
  );
}

/** A shared goal, drawn as a path with a milestone at each quarter. */
export function SharedGoalPath({
  challenge,
  sharedTotal,
}: {
  challenge: Challenge;
  sharedTotal: number;
}): ReactElement {
  const { t } = useTranslation('challenge', { keyPrefix: 'path' });
  const [width, setWidth] = useState(0);
  const { goal, metric, participation } = challenge;
  const { color } = KIND_STYLES[challenge.kind];
  const fraction = clampProgress(sharedTotal / goal);

  const describeNextMilestone = (): string => {
    const next = MILESTONES.find(milestone => milestone.fraction > fraction);
    if (!next) {
      return t('finished');
    }
    const remainder = next.fraction * goal - sharedTotal;
    return t(next.fraction === 1 ? 'toFinish' : 'nextMilestone', {
      amount: formatQuantity(
        isDecimalMetric(metric) ? remainder : Math.ceil(remainder),
        metric,
      ),
      percent: formatPercent(next.fraction * 100, 0),
    });
  };

  return (
    <Card title={t('title')}>
      <View
        accessible
        role="img"
        aria-label={t('label', {
          percent: formatPercent(getGoalPercentage(sharedTotal, goal), 0),
        })}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        className="rounded-field"
        style={{ height: HEIGHT, backgroundColor: applyOpacity(color, 0.12) }}
      >
        {width > 0 && (
          <PathDrawing fraction={fraction} width={width} color={color} />
        )}
      </View>
      <View>
        <Text weight="medium">{describeNextMilestone()}</Text>
        {participation && (
          <Text variant="caption">
            {t('contribution', {
              amount: formatQuantity(participation.total, metric),
            })}
          </Text>
        )}
      </View>
    </Card>
  );
}
