import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Challenge } from '../../../api/challenges';
import type { Schema } from '../../../api/types';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { formatQuantity, formatRank } from '../../../i18n/formatters';
import { getScoreUnit } from '../../../lib/challengeProgress';
import { formatDate, formatNumber } from '../../../lib/format';

function Figure({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      className={clsx(
        'grow rounded-field bg-field px-3.5 py-3',
        isLargeText ? 'basis-full' : 'basis-[7rem]',
      )}
    >
      <Text variant="footnote">{label}</Text>
      <Text variant="subheading" weight="semibold">
        {value}
      </Text>
    </View>
  );
}

interface RecapCardProps {
  challenge: Challenge;
  recap: Schema<'Recap'>;
}

export function RecapCard({ challenge, recap }: RecapCardProps): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'results.recap' });
  const { activeDayCount, bestDay, rank, total } = recap;
  const hasDays = challenge.kind !== 'quiz';
  return (
    <Card title={t('title')}>
      <View className="flex-row flex-wrap gap-2">
        <Figure
          label={t('total')}
          value={formatQuantity(total, getScoreUnit(challenge))}
        />
        {rank !== null && <Figure label={t('rank')} value={formatRank(rank)} />}
        {hasDays && (
          <Figure
            label={t('activeDays')}
            value={formatNumber(activeDayCount)}
          />
        )}
        {hasDays && bestDay && (
          <Figure
            label={t('bestDay', { date: formatDate(bestDay.date) })}
            value={formatQuantity(bestDay.value, challenge.metric)}
          />
        )}
      </View>
    </Card>
  );
}
