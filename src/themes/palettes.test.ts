import { KIND_STYLES } from './challengeKinds';
import { ACCENTS, createTheme } from './palettes';

const MIN_CONTRAST = 4.5;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
  );
}

function hasLowContrast([foreground, background]: readonly [string, string]) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (
    (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) <
    MIN_CONTRAST
  );
}

describe.each(['light', 'dark'] as const)('in the %s scheme', scheme => {
  test.each(ACCENTS)('text is legible with the %s accent', accent => {
    const { colors, gradient } = createTheme(scheme, accent);
    const surfaces = [colors.surface, colors.field, colors.primarySoft];
    const textColors = [colors.text, colors.textMuted, colors.primary];
    const pairs = [
      ...surfaces.flatMap(surface =>
        textColors.map(text => [text, surface] as const),
      ),
      ...gradient.map(stop => [colors.text, stop] as const),
      [colors.onPrimary, colors.primary] as const,
      ...(['success', 'warning', 'danger'] as const).flatMap(tone => [
        [colors[tone], colors.surface] as const,
        [colors[tone], colors[`${tone}Soft`]] as const,
      ]),
    ];

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });
});

test('white text is legible on the banner of every kind', () => {
  const pairs = Object.values(KIND_STYLES).map(
    ({ bannerColor }) => ['#FFFFFF', bannerColor] as const,
  );

  expect(pairs.filter(hasLowContrast)).toEqual([]);
});
