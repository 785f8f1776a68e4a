import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ChallengeKind } from '../lib/challengeKinds';
import { KindTile } from './Illustration';
import { Text } from './Text';

interface ChallengeHeadingProps {
  kind: ChallengeKind;
  title: string;
  subtitle: string;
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
        <Text variant="subheading">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      {trailing}
    </View>
  );
}
