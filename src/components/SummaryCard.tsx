import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { IllustrationTile, type IllustrationSource } from './Illustration';
import { Text } from './Text';

interface SummaryCardProps {
  illustration: IllustrationSource;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The first card of a screen: a picture, and what the screen is about. */
export function SummaryCard({
  illustration,
  title,
  message,
  children,
}: SummaryCardProps): ReactElement {
  return (
    <Card>
      <View className="flex-row items-center gap-3.5">
        <IllustrationTile source={illustration} size={64} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
