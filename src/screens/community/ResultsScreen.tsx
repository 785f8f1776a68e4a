import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../api/challenges';
import type { ChallengeResults } from '../../api/results';
import { Header } from '../../components/Header';
import { QueryFallback, QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useChallengeQuery } from '../../hooks/challenges';
import { useResultsQuery } from '../../hooks/results';
import { getScoreUnit } from '../../lib/challengeProgress';
import { PrizeCard } from './components/PrizeCard';
import { RecapCard } from './components/RecapCard';
import { TeamsCard, WinnersCard } from './components/ResultLists';
import { ResultsHero } from './components/ResultsHero';

interface ResultsContentProps {
  challenge: Challenge;
  results: ChallengeResults;
}

function ResultsContent({
  challenge,
  results,
}: ResultsContentProps): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'results' });
  const unit = getScoreUnit(challenge);
  return (
    <>
      <ResultsHero challenge={challenge} results={results} />
      {results.ownPrize && (
        <PrizeCard prize={results.ownPrize} description={challenge.prize} />
      )}
      {results.recap && (
        <RecapCard challenge={challenge} recap={results.recap} />
      )}
      <WinnersCard
        title={t('winners')}
        winners={results.winners}
        totalCount={results.winnerCount}
        unit={unit}
      />
      <TeamsCard results={results} unit={unit} />
      <WinnersCard
        title={t('drawnWinners')}
        winners={results.drawnWinners}
        totalCount={results.drawnWinnerCount}
        unit={unit}
      />
    </>
  );
}

export function ResultsScreen({
  route,
}: StaticScreenProps<{ challengeId: string }>): ReactElement {
  const { t } = useTranslation('community');
  const challengeQuery = useChallengeQuery(route.params.challengeId);
  const resultsQuery = useResultsQuery(route.params.challengeId);
  const challenge = challengeQuery.data;
  return (
    <Screen
      header={<Header title={t('results.title')} />}
      onRefresh={resultsQuery.refetch}
    >
      {challenge ? (
        <QueryState query={resultsQuery}>
          {results => (
            <ResultsContent challenge={challenge} results={results} />
          )}
        </QueryState>
      ) : (
        <QueryFallback query={challengeQuery} />
      )}
    </Screen>
  );
}
