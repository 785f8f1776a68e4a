import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';

interface BarRowProps {
  prefix?: string;
  label: string;
  value: string;
  progress: number;
}

export function BarRow({
  prefix,
  label,
  value,
  progress,
}: BarRowProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[prefix, label, value].filter(Boolean).join(', ')}
      className="gap-1.5"
    >
      <View className="flex-row items-baseline gap-2">
        {prefix !== undefined && (
          <Text variant="caption" className="min-w-4">
            {prefix}
          </Text>
        )}
        <Text className="flex-1">{label}</Text>
        <Text weight="medium">{value}</Text>
      </View>
      <ProgressBar progress={progress} height={6} />
    </View>
  );
}
