import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { ChallengeKind } from '../lib/challengeKinds';
import { KIND_STYLES } from '../themes/challengeKinds';
import { applyOpacity } from '../themes/palettes';
import { useTheme } from '../themes/ThemeProvider';

/** The default export of a module of `@iconify-icons/fluent-emoji-flat`. */
export interface IllustrationSource {
  body: string;
  /** Replaces the 32 × 32 frame, for a picture that is not centered in it. */
  viewBox?: string;
}

interface IllustrationProps {
  source: IllustrationSource;
  size: number;
}

/** A decorative picture, hidden from screen readers. */
export const Illustration = memo(function IllustrationView({
  source,
  size,
}: IllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="${source.viewBox ?? '0 0 32 32'}">${source.body}</svg>`}
        width={size}
        height={size}
      />
    </View>
  );
});

interface IllustrationTileProps {
  source: IllustrationSource;
  /** The `#RRGGBB` color to tint the tile with; the accent by default. */
  color?: string;
  size?: number;
  isRound?: boolean;
}

export function IllustrationTile({
  source,
  color,
  size = 48,
  isRound = false,
}: IllustrationTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * (isRound ? 0.5 : 0.29),
        backgroundColor: color ? applyOpacity(color, 0.15) : colors.primarySoft,
      }}
    >
      <Illustration source={source} size={Math.round(size * 0.64)} />
    </View>
  );
}

export function KindTile({
  kind,
  size,
}: {
  kind: ChallengeKind;
  size?: number;
}): ReactElement {
  const { illustration, color } = KIND_STYLES[kind];
  return <IllustrationTile source={illustration} color={color} size={size} />;
}
