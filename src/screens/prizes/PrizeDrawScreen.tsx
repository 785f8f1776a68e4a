import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../api/challenges';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryFallback, QueryState } from '../../components/QueryState';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useChallengeQuery } from '../../hooks/challenges';
import { useResultsQuery } from '../../hooks/results';
import { formatMoment } from '../../i18n/formatters';
import { getScoreUnit } from '../../lib/challengeProgress';
import { WinnersCard } from '../community/components/ResultLists';
import { DrawCard } from './components/DrawCard';

function FinalDraw({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('prizes');
  const navigation = useNavigation();
  const query = useResultsQuery(challenge.id);
  return (
    <QueryState query={query}>
      {results => (
        <>
          <DrawCard
            challengeId={challenge.id}
            challengeTitle={challenge.title}
            candidateCount={results.drawCandidateCount}
          />
          <WinnersCard
            title={t('draw.winners')}
            winners={results.drawnWinners}
            totalCount={results.drawnWinnerCount}
            unit={getScoreUnit(challenge)}
          />
          <RowGroup>
            <Row
              icon={Gift}
              title={t('claim.introTitle')}
              onPress={() => navigation.navigate('PrizeClaim')}
            />
          </RowGroup>
        </>
      )}
    </QueryState>
  );
}

export function PrizeDrawScreen({
  route,
}: StaticScreenProps<{ challengeId: string }>): ReactElement {
  const { t } = useTranslation('prizes');
  const navigation = useNavigation();
  const { challengeId } = route.params;
  const query = useChallengeQuery(challengeId);
  const challenge = query.data;
  return (
    <Screen header={<Header title={t('draw.title')} />}>
      {!challenge && <QueryFallback query={query} />}
      {challenge?.isFinal === true && <FinalDraw challenge={challenge} />}
      {challenge?.isFinal === false && (
        <EmptyState
          illustration={hourglass}
          title={t('draw.notFinal.title')}
          message={t('draw.notFinal.message', {
            moment: formatMoment(challenge.finalAt),
          })}
          action={{
            label: t('draw.notFinal.action'),
            onPress: navigation.goBack,
          }}
        />
      )}
    </Screen>
  );
}
