import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { IllustrationTile, type IllustrationSource } from './Illustration';
import { Text } from './Text';

interface IntroCardProps {
  illustration: IllustrationSource;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A card that explains one step of a flow, above that step's controls. */
export function IntroCard({
  illustration,
  title,
  message,
  children,
}: IntroCardProps): ReactElement {
  return (
    <Card>
      <View className="items-center gap-2 px-2 pb-1 pt-2">
        <IllustrationTile source={illustration} size={72} />
        <Text variant="heading" role="heading" className="mt-1 text-center">
          {title}
        </Text>
        <Text variant="caption" className="max-w-full text-center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
