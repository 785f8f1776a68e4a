import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../api/challenges';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { QueryFallback } from '../../components/QueryState';
import { Screen, ScreenFrame } from '../../components/Screen';
import { useChallengeQuery } from '../../hooks/challenges';
import {
  useIndividualStandingsQuery,
  useLeaderboardQuery,
  useTeamStandingsQuery,
} from '../../hooks/leaderboards';
import { getPagedItems } from '../../hooks/pagedQuery';
import { getScoreUnit } from '../../lib/challengeProgress';
import {
  IndividualRow,
  OwnRow,
  PinnedRow,
  TeamRow,
} from './components/StandingRows';
import { useParticipantSheet } from './components/useParticipantSheet';
import { useTeamSheet } from './components/useTeamSheet';

type LeaderboardScreenProps = StaticScreenProps<{
  challengeId: string;
  board: 'people' | 'teams';
}>;

/** A whole leaderboard, with the caller's own standing pinned below it. */
export function LeaderboardScreen({
  route,
}: LeaderboardScreenProps): ReactElement {
  const { t } = useTranslation('leaderboard');
  const query = useChallengeQuery(route.params.challengeId);
  if (!query.data) {
    return (
      <Screen header={<Header title={t('title')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return route.params.board === 'people' ? (
    <IndividualBoard challenge={query.data} />
  ) : (
    <TeamBoard challenge={query.data} />
  );
}

function EmptyBoard(): ReactElement {
  const { t } = useTranslation('leaderboard');
  return (
    <EmptyState
      illustration={trophy}
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}

function IndividualBoard({
  challenge,
}: {
  challenge: Challenge;
}): ReactElement {
  const query = useIndividualStandingsQuery(challenge.id);
  const ownStanding = useLeaderboardQuery(challenge.id).data?.currentMember;
  const { selectStanding, participantSheet } = useParticipantSheet(challenge);
  const unit = getScoreUnit(challenge);
  return (
    <ScreenFrame
      header={<Header title={challenge.title} />}
      footer={
        ownStanding && (
          <PinnedRow>
            <OwnRow standing={ownStanding} unit={unit} />
          </PinnedRow>
        )
      }
    >
      <List
        isGrouped
        query={query}
        items={getPagedItems(query)}
        getKey={standing => standing.participationId}
        renderItem={standing =>
          standing.participationId === ownStanding?.participationId ? (
            <OwnRow standing={ownStanding} unit={unit} />
          ) : (
            <IndividualRow
              standing={standing}
              unit={unit}
              onSelect={selectStanding}
            />
          )
        }
        empty={<EmptyBoard />}
      />
      {participantSheet}
    </ScreenFrame>
  );
}

function TeamBoard({ challenge }: { challenge: Challenge }): ReactElement {
  const query = useTeamStandingsQuery(challenge.id);
  const teams = getPagedItems(query);
  const leaderboard = useLeaderboardQuery(challenge.id).data;
  const ownTeam = leaderboard?.currentTeam;
  const { selectTeam, teamSheet } = useTeamSheet();
  const rowProps = {
    unit: getScoreUnit(challenge),
    isAverage: challenge.scoring === 'teamAverage',
    topScore: (teams[0] ?? leaderboard?.teams.items[0])?.score ?? 0,
    onSelect: selectTeam,
  };
  return (
    <ScreenFrame
      header={<Header title={challenge.title} />}
      footer={
        ownTeam && (
          <PinnedRow>
            <TeamRow {...rowProps} standing={ownTeam} isOwn />
          </PinnedRow>
        )
      }
    >
      <List
        isGrouped
        query={query}
        items={teams}
        getKey={standing => standing.teamId}
        renderItem={standing => (
          <TeamRow
            {...rowProps}
            standing={standing}
            isOwn={standing.teamId === ownTeam?.teamId}
          />
        )}
        empty={<EmptyBoard />}
      />
      {teamSheet}
    </ScreenFrame>
  );
}
