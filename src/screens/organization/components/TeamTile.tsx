import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

/** A team's initial. It is decorative: the name is rendered next to it. */
export function TeamTile({ name }: { name: string }): ReactElement {
  const [initial = ''] = Array.from(name);
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-field bg-primarySoft"
    >
      <Text variant="label" weight="semibold" color="primary">
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
