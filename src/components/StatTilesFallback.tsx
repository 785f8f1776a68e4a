import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from './Notice';
import type { QueryStatus } from './QueryState';
import { Skeleton } from './Skeleton';

/** Replaces `StatTiles` while `query` has no data: `errorMessage` with Retry, or a skeleton. */
export function StatTilesFallback({
  query,
  errorMessage,
}: {
  query: QueryStatus;
  errorMessage: string;
}): ReactElement {
  const { t } = useTranslation('components');
  if (query.error) {
    return (
      <Notice
        tone="neutral"
        message={errorMessage}
        action={{ label: t('retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <Skeleton>
      <View className="flex-row gap-2">
        <View className="h-[86px] flex-1 rounded-field bg-track" />
        <View className="h-[86px] flex-1 rounded-field bg-track" />
        <View className="h-[86px] flex-1 rounded-field bg-track" />
      </View>
    </Skeleton>
  );
}
