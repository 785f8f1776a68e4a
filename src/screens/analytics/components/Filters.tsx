import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnalyticsChallenge } from '../../../api/analytics';
import { KindTile } from '../../../components/Illustration';
import { SelectChip } from '../../../components/Select';
import { useAnalyticsChallengesQuery } from '../../../hooks/analytics';
import { getPagedItems } from '../../../hooks/pagedQuery';
import { useTeamOptions } from '../../../hooks/teams';
import { getToday } from '../../../lib/dates';
import { formatDateRange } from '../../../lib/format';

interface ChallengeFilterProps {
  value: string | undefined;
  onChange: (challenge: AnalyticsChallenge | undefined) => void;
}

export function ChallengeFilter({
  value,
  onChange,
}: ChallengeFilterProps): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'filter' });
  const query = useAnalyticsChallengesQuery();
  const challenges = getPagedItems(query).filter(
    ({ startDate }) => startDate <= getToday(),
  );
  const options = challenges.map(({ id, title, kind, startDate, endDate }) => ({
    value: id,
    label: title,
    description: formatDateRange(startDate, endDate),
    leading: <KindTile kind={kind} size={36} />,
  }));
  return (
    <SelectChip<string | undefined>
      label={t('challenge')}
      options={[{ value: undefined, label: t('allChallenges') }, ...options]}
      value={value}
      onEndReached={
        query.hasNextPage
          ? () => query.fetchNextPage({ cancelRefetch: false })
          : undefined
      }
      onChange={challengeId =>
        onChange(challenges.find(({ id }) => id === challengeId))
      }
    />
  );
}

interface TeamFilterProps {
  value: string | undefined;
  onChange: (teamId: string | undefined) => void;
}

export function TeamFilter({ value, onChange }: TeamFilterProps): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'filter' });
  const options = useTeamOptions();
  return (
    <SelectChip
      label={t('team')}
      options={[{ value: undefined, label: t('allTeams') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
