import bustInSilhouette from '@iconify-icons/fluent-emoji-flat/bust-in-silhouette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { IllustrationTile } from '../../../components/Illustration';
import { Row, RowGroup } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { formatNumber } from '../../../lib/format';

interface DrawnWinnersProps {
  winners: Schema<'Winner'>[];
  /** Can exceed the number of `winners`, which the server limits. */
  totalCount: number;
}

export function DrawnWinners({
  winners,
  totalCount,
}: DrawnWinnersProps): ReactElement {
  const { t } = useTranslation('prizes');
  const unlistedCount = totalCount - winners.length;
  return (
    <>
      <SectionTitle title={t('draw.winners')} />
      <RowGroup>
        {winners.map(({ member }, index) => (
          <Row
            key={index}
            title={member?.alias ?? t('draw.hiddenWinner')}
            subtitle={member?.teamName ?? t('draw.hiddenWinnerHint')}
            leading={
              member ? (
                <Avatar name={member.avatar} />
              ) : (
                <IllustrationTile source={bustInSilhouette} size={40} isRound />
              )
            }
          />
        ))}
        {unlistedCount > 0 && (
          <Row title={t('draw.more', { value: formatNumber(unlistedCount) })} />
        )}
      </RowGroup>
    </>
  );
}
