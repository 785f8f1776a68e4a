import chequeredFlag from '@iconify-icons/fluent-emoji-flat/chequered-flag';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Challenge } from '../../../api/challenges';
import type { ChallengeResults } from '../../../api/results';
import { Confetti } from '../../../components/Confetti';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { formatQuantity, formatRank } from '../../../i18n/formatters';
import { getScoreUnit } from '../../../lib/challengeProgress';
import { formatDateRange, formatNumber } from '../../../lib/format';
import { KIND_STYLES } from '../../../themes/challengeKinds';

const OUTCOME_ILLUSTRATIONS = {
  winner: trophy,
  sharedGoalMet: partyPopper,
  goalMet: partyPopper,
  finished: chequeredFlag,
};

interface ResultsHeroProps {
  challenge: Challenge;
  results: ChallengeResults;
}

function getOutcome({
  challenge,
  results,
}: ResultsHeroProps): keyof typeof OUTCOME_ILLUSTRATIONS {
  if (challenge.goalType === 'shared' && results.goalMetCount > 0) {
    return 'sharedGoalMet';
  }
  if (results.winners.some(winner => winner.isCurrentMember)) {
    return 'winner';
  }
  return results.recap?.isGoalMet ? 'goalMet' : 'finished';
}

export function ResultsHero({
  challenge,
  results,
}: ResultsHeroProps): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'results' });
  const outcome = getOutcome({ challenge, results });
  return (
    <View
      className="items-center gap-1 overflow-hidden rounded-card px-5 py-6"
      style={{ backgroundColor: KIND_STYLES[challenge.kind].bannerColor }}
    >
      <View className="mb-2 h-24 w-24 items-center justify-center rounded-full bg-white">
        <Illustration source={OUTCOME_ILLUSTRATIONS[outcome]} size={60} />
      </View>
      <Text
        variant="title"
        color="white"
        role="heading"
        className="text-center"
      >
        {t(`headline.${outcome}`, {
          rank: formatRank(results.recap?.rank ?? 0),
        })}
      </Text>
      <Text weight="medium" color="white" className="text-center">
        {challenge.title}
      </Text>
      <Text variant="caption" color="white" className="text-center">
        {formatDateRange(challenge.startDate, challenge.endDate)}
      </Text>
      <Text variant="caption" color="white" className="pt-2 text-center">
        {t('summary', {
          count: results.activeCount,
          people: formatNumber(results.activeCount),
          total: formatQuantity(results.combinedTotal, getScoreUnit(challenge)),
        })}
      </Text>
      {outcome !== 'finished' && <Confetti />}
    </View>
  );
}
