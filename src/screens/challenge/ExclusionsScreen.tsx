import balanceScale from '@iconify-icons/fluent-emoji-flat/balance-scale';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import type { Exclusion } from '../../api/exclusions';
import { Avatar, HiddenAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { ScreenFrame } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useChallengeQuery } from '../../hooks/challenges';
import { useExclusionsQuery, useRestoreMutation } from '../../hooks/exclusions';
import { getPagedItems } from '../../hooks/pagedQuery';
import { HiddenTotals } from './components/HiddenTotals';

export function ExclusionsScreen({
  route,
}: StaticScreenProps<{ challengeId: string }>): ReactElement {
  const { t } = useTranslation('leaderboard', { keyPrefix: 'exclusions' });
  const navigation = useNavigation();
  const query = useExclusionsQuery(route.params.challengeId);
  const { data: challenge } = useChallengeQuery(route.params.challengeId);
  const restore = useRestoreMutation();

  const getName = ({ alias }: Exclusion): string => alias ?? t('hiddenMember');
  const restoreRanking = (exclusion: Exclusion): void =>
    restore.mutate(exclusion.participationId, {
      onSuccess: () => showToast(t('restored', { alias: getName(exclusion) })),
      onError: error => showToast(getErrorMessage(error), 'error'),
    });

  return (
    <ScreenFrame header={<Header title={t('title')} />}>
      <List
        query={query}
        items={getPagedItems(query)}
        getKey={exclusion => exclusion.participationId}
        renderItem={exclusion => (
          <Card>
            <View className="flex-row items-center gap-3">
              {exclusion.avatar ? (
                <Avatar name={exclusion.avatar} />
              ) : (
                <HiddenAvatar />
              )}
              <Text weight="medium" numberOfLines={1} className="flex-1">
                {getName(exclusion)}
              </Text>
              <Button
                size="small"
                variant="secondary"
                label={t('restore')}
                accessibilityLabel={t('restoreNamed', {
                  alias: getName(exclusion),
                })}
                isLoading={
                  restore.isPending &&
                  restore.variables === exclusion.participationId
                }
                onPress={() => restoreRanking(exclusion)}
              />
            </View>
            <Text variant="caption">{exclusion.reason}</Text>
          </Card>
        )}
        footer={
          challenge &&
          !challenge.isFinal && <HiddenTotals challenge={challenge} />
        }
        empty={
          <EmptyState
            illustration={balanceScale}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('emptyAction'), onPress: navigation.goBack }}
          />
        }
      />
    </ScreenFrame>
  );
}
