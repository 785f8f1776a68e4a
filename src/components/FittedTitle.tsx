import { useState, type ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { useFontScale } from './FontScaleProvider';
import { LIMITED_FONT_SCALE, Text } from './Text';

/** In descending order of size. */
const LARGE_VARIANTS = [
  { variant: 'title', fontSize: 28 },
  { variant: 'titleSmall', fontSize: 22 },
] as const;
/** The average glyph width of Rubik SemiBold, as a share of the font size. */
const GLYPH_WIDTH_RATIO = 0.58;

interface FittedTitleProps extends Pick<TextProps, 'role'> {
  children: string;
}

/**
 * A title in the largest variant that fits its parent's width on one line. The smallest variant
 * wraps, whereas `adjustsFontSizeToFit` truncates at its minimum scale.
 */
export function FittedTitle({
  children,
  role,
}: FittedTitleProps): ReactElement {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fontScale = Math.min(useFontScale(), LIMITED_FONT_SCALE);
  const maxFontSize =
    availableWidth / (children.length * GLYPH_WIDTH_RATIO * fontScale);
  const fitting = LARGE_VARIANTS.find(
    ({ fontSize }) => fontSize <= maxFontSize,
  );
  return (
    <Text
      variant={fitting?.variant ?? 'label'}
      weight="semibold"
      role={role}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      {children}
    </Text>
  );
}
