import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ChallengeKind } from '../lib/challengeKinds';
import { KindTile } from './Illustration';
import { Text } from './Text';

interface ChallengeHeadingProps {
  kind: ChallengeKind;
  title: string;
  subtitle: string;
  /** Follows the title, so that the subtitle keeps the full width. */
  trailing?: ReactNode;
}

/** The first line of a challenge's card. */
export function ChallengeHeading({
  kind,
  title,
  subtitle,
  trailing,
}: ChallengeHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <KindTile kind={kind} />
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text variant="subheading" className="flex-1">
            {title}
          </Text>
          {trailing}
        </View>
        <Text variant="caption">{subtitle}</Text>
      </View>
    </View>
  );
}
