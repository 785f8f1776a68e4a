import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';

/** A screen outside the navigator, with its content centered. */
export function MessageScreen({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Screen>
      <View className="grow justify-center gap-3 pt-4">{children}</View>
    </Screen>
  );
}
