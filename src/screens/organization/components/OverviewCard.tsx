import admissionTickets from '@iconify-icons/fluent-emoji-flat/admission-tickets';
import officeBuilding from '@iconify-icons/fluent-emoji-flat/office-building';
import triangularFlag from '@iconify-icons/fluent-emoji-flat/triangular-flag';
import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrganizationOverview } from '../../../api/organizationAdmin';
import { SummaryCard } from '../../../components/SummaryCard';
import type { QueryStatus } from '../../../components/QueryState';
import { StatTiles } from '../../../components/StatTiles';
import { StatTilesFallback } from '../../../components/StatTilesFallback';
import { useMembership } from '../../../hooks/me';
import { formatDate } from '../../../lib/format';

function OverviewTiles({
  memberCount,
  teamCount,
  activeInviteCount,
}: OrganizationOverview): ReactElement {
  const { t } = useTranslation('organization');
  return (
    <StatTiles
      stats={[
        {
          illustration: wavingHand,
          value: memberCount,
          label: t('stats.members', { count: memberCount }),
        },
        {
          illustration: triangularFlag,
          value: teamCount,
          label: t('stats.teams', { count: teamCount }),
        },
        {
          illustration: admissionTickets,
          value: activeInviteCount,
          label: t('stats.invites', { count: activeInviteCount }),
        },
      ]}
    />
  );
}

export function OverviewCard({
  query,
}: {
  query: QueryStatus<OrganizationOverview>;
}): ReactElement {
  const { t } = useTranslation('organization');
  const { organization } = useMembership();
  return (
    <SummaryCard
      illustration={officeBuilding}
      title={organization.name}
      message={t('since', {
        date: formatDate(organization.createdAt, 'medium'),
      })}
    >
      {query.data ? (
        <OverviewTiles {...query.data} />
      ) : (
        <StatTilesFallback query={query} errorMessage={t('stats.failed')} />
      )}
    </SummaryCard>
  );
}
