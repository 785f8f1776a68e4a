import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { IllustrationTile, type IllustrationSource } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationSource;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

/** A card that explains why there is nothing to show, and what to do next. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 rounded-card bg-surface px-6 pb-6 pt-8">
      <IllustrationTile source={illustration} size={120} isRound />
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="caption" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-1 self-stretch" />}
    </View>
  );
}
