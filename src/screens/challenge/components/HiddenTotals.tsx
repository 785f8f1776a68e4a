import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../api/challenges';
import type { HiddenTotal } from '../../../api/exclusions';
import { HiddenAvatar } from '../../../components/Avatar';
import { Row, RowGroup } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { useSheetTarget } from '../../../components/useSheetTarget';
import { useHiddenTotalsQuery } from '../../../hooks/exclusions';
import { formatQuantity } from '../../../i18n/formatters';
import { getScoreUnit } from '../../../lib/challengeProgress';
import { ExclusionSheet } from './ExclusionSheet';

/** The totals of members who are on no leaderboard but can win, so that HR can exclude one. */
export function HiddenTotals({
  challenge,
}: {
  challenge: Challenge;
}): ReactElement {
  const { t } = useTranslation('leaderboard', { keyPrefix: 'exclusions' });
  const hiddenTotals = useHiddenTotalsQuery(challenge.id).data ?? [];
  const { open, render } = useSheetTarget<HiddenTotal>();

  return (
    <>
      {hiddenTotals.length > 0 && (
        <>
          <SectionTitle title={t('hiddenTitle')} />
          <RowGroup>
            {hiddenTotals.map(hiddenTotal => (
              <Row
                key={hiddenTotal.participationId}
                title={formatQuantity(
                  hiddenTotal.total,
                  getScoreUnit(challenge),
                )}
                subtitle={t('hiddenHint')}
                leading={<HiddenAvatar />}
                onPress={() => open(hiddenTotal)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {render(({ participationId }, sheet) => (
        <ExclusionSheet
          {...sheet}
          participationId={participationId}
          alias={t('hiddenMember')}
        />
      ))}
    </>
  );
}
