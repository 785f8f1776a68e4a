import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../lib/format';
import { Illustration, type IllustrationSource } from './Illustration';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export interface Stat {
  illustration: IllustrationSource;
  /** A number, or a formatted quantity. */
  value: number | string;
  label: string;
}

/** A row of figures inside a card. */
export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ illustration, value, label }) => (
        <View
          key={label}
          accessible
          className={clsx(
            'grow items-center rounded-field bg-field py-2.5',
            isLargeText
              ? 'basis-full flex-row flex-wrap gap-x-2 px-3'
              : 'basis-[5rem] px-1',
          )}
        >
          <Illustration source={illustration} size={24} />
          <Text
            variant="subheading"
            weight="semibold"
            className={clsx('text-center', !isLargeText && 'pt-1')}
          >
            {typeof value === 'number' ? formatNumber(value) : value}
          </Text>
          <Text variant="footnote" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
