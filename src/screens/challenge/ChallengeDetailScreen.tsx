import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStatus } from '../../api/ApiError';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryFallback, StaleDataNotice } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { invalidateChallenge, useChallengeQuery } from '../../hooks/challenges';
import { useSyncActivity } from '../../hooks/accountSync';
import { RefusedEntries } from '../days/RefusedEntries';
import { ChallengeLinks } from '../community/ChallengeLinks';
import { ChallengeAction, getMainAction } from './components/ChallengeAction';
import { ChallengeMenu } from './components/ChallengeMenu';
import { ChallengeNotices } from './components/ChallengeNotices';
import { ChallengeSections } from './components/ChallengeSections';
import { ChallengeSummary } from './components/ChallengeSummary';
import { SharedGoalPath } from './components/SharedGoalPath';

export function ChallengeDetailScreen({
  route,
}: StaticScreenProps<{ challengeId: string }>): ReactElement {
  const { challengeId } = route.params;
  const { t } = useTranslation('challenge');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const syncActivity = useSyncActivity();
  const query = useChallengeQuery(challengeId);
  const challenge = query.data;

  if (hasStatus(query.error, 404)) {
    return (
      <Screen header={<Header title={t('title')} />}>
        <EmptyState
          illustration={magnifyingGlass}
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{
            label: t('unavailable.action'),
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    );
  }
  if (!challenge) {
    return (
      <Screen header={<Header title={t('title')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const mainAction = getMainAction(challenge);
  return (
    <Screen
      // A link replaces this route's parameter, and must not inherit typed input.
      key={challengeId}
      header={
        <Header
          title={challenge.title}
          actions={<ChallengeMenu challenge={challenge} />}
        />
      }
      footer={
        mainAction && (
          <ChallengeAction challenge={challenge} action={mainAction} />
        )
      }
      onRefresh={() =>
        Promise.all([
          syncActivity(),
          invalidateChallenge(queryClient, challengeId),
        ])
      }
    >
      <StaleDataNotice query={query} />
      <RefusedEntries challengeId={challengeId} />
      <ChallengeSummary challenge={challenge} />
      <ChallengeNotices challenge={challenge} />
      {challenge.sharedTotal !== null && (
        <SharedGoalPath
          challenge={challenge}
          sharedTotal={challenge.sharedTotal}
        />
      )}
      <ChallengeLinks challenge={challenge} />
      <ChallengeSections challenge={challenge} />
    </Screen>
  );
}
