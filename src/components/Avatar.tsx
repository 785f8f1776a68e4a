import bustInSilhouette from '@iconify-icons/fluent-emoji-flat/bust-in-silhouette';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AVATAR_STYLES, type AvatarName } from '../themes/avatars';
import { IllustrationTile } from './Illustration';

interface AvatarProps {
  name: AvatarName;
  size?: number;
}

/** A member's animal. It is decorative: the alias beside it names the member. */
export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const { illustration, color } = AVATAR_STYLES[name];
  return (
    <View className="rounded-full bg-surface" style={{ width: size }}>
      <IllustrationTile
        source={illustration}
        color={color}
        size={size}
        isRound
      />
    </View>
  );
}

/** Stands in for the animal of a member who chose to be hidden. */
export function HiddenAvatar(): ReactElement {
  return <IllustrationTile source={bustInSilhouette} size={40} isRound />;
}
