import balanceScale from '@iconify-icons/fluent-emoji-flat/balance-scale';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errorMessages';
import type { Exclusion } from '../../api/exclusions';
import { Avatar, HiddenAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { ActionRow } from '../../components/Row';
import { ScreenFrame } from '../../components/Screen';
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
        isGrouped
        query={query}
        items={getPagedItems(query)}
        getKey={exclusion => exclusion.participationId}
        renderItem={exclusion => (
          <ActionRow
            title={getName(exclusion)}
            subtitle={exclusion.reason}
            leading={
              exclusion.avatar ? (
                <Avatar name={exclusion.avatar} />
              ) : (
                <HiddenAvatar />
              )
            }
            action={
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
            }
          />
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
