import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AVATAR_STYLES, type AvatarName } from '../themes/avatars';
import { Icon } from './Icon';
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

/** Replaces the avatar of a member who chose to be hidden. */
export function HiddenAvatar(): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-field">
      <Icon icon={EyeOff} color="textMuted" />
    </View>
  );
}
