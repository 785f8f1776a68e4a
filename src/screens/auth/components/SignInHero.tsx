import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { KIND_STYLES } from '../../../themes/challengeKinds';
import { FLOATING_SHADOW } from '../../../themes/palettes';

const CANVAS = { width: 320, height: 220 };
/** The height that the title and the form need below the tiles. */
const RESERVED_HEIGHT = 580;
const MIN_SCALE = 0.45;

const TILES = [
  { kind: 'cycling', left: 2, top: 14, size: 70 },
  { kind: 'sleep', left: 244, top: 0, size: 66 },
  { kind: 'steps', left: 108, top: 54, size: 104 },
  { kind: 'meditation', left: 10, top: 142, size: 76 },
  { kind: 'reading', left: 248, top: 136, size: 72 },
] as const;

/** The app's name under a group of tiles, which shrinks on short screens. */
export function SignInHero(): ReactElement {
  const { t } = useTranslation('auth');
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    1,
    (width * 0.85) / CANVAS.width,
    Math.max(MIN_SCALE, (height - RESERVED_HEIGHT) / CANVAS.height),
  );
  return (
    <View className="items-center gap-1 pb-2 pt-4">
      <View
        className="mb-5"
        style={{ width: CANVAS.width * scale, height: CANVAS.height * scale }}
      >
        {TILES.map(({ kind, left, top, size }) => (
          <View
            key={kind}
            className="absolute items-center justify-center bg-surface"
            style={{
              left: left * scale,
              top: top * scale,
              width: size * scale,
              height: size * scale,
              borderRadius: size * scale * 0.3,
              boxShadow: FLOATING_SHADOW,
            }}
          >
            <Illustration
              source={KIND_STYLES[kind].illustration}
              size={size * scale * 0.6}
            />
          </View>
        ))}
      </View>
      <Text variant="display" role="heading">
        {t('appName')}
      </Text>
      <Text className="text-center">{t('tagline')}</Text>
    </View>
  );
}
