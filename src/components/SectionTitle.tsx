import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  action?: ReactNode;
}

/** A heading on the gradient, above a group of cards. */
export function SectionTitle({
  title,
  action,
}: SectionTitleProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3 px-1 pt-1">
      <Text variant="subheading" role="heading" className="shrink">
        {title}
      </Text>
      {action}
    </View>
  );
}
