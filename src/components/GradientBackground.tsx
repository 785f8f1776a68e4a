import { memo, useId, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../themes/ThemeProvider';

const STOP_OFFSETS = [0, 0.17, 0.46, 0.75];
/** Horizontal slopeOffset per unit of height for a 168° gradient. */
const SLOPE = 0.21;

export const GradientBackground = memo(
  function GradientBackgroundView(): ReactElement {
    const { gradient } = useTheme();
    const { width, height } = useWindowDimensions();
    const gradientId = useId();
    const slopeOffset = (height * SLOPE) / 2;
    return (
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={width / 2 - slopeOffset}
              y1={0}
              x2={width / 2 + slopeOffset}
              y2={height}
            >
              {gradient.map((color, index) => (
                <Stop
                  key={color}
                  offset={STOP_OFFSETS[index]}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    );
  },
);
