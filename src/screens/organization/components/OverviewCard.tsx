import admissionTickets from '@iconify-icons/fluent-emoji-flat/admission-tickets';
import officeBuilding from '@iconify-icons/fluent-emoji-flat/office-building';
import triangularFlag from '@iconify-icons/fluent-emoji-flat/triangular-flag';
import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrganizationOverview } from '../../../api/organizationAdmin';
import { SummaryCard } from '../../../components/SummaryCard';
import { StatTiles } from '../../../components/StatTiles';
import { useMembership } from '../../../hooks/me';
import { formatDate } from '../../../lib/format';

export function OverviewCard({
  overview,
}: {
  overview: OrganizationOverview;
}): ReactElement {
  const { t } = useTranslation('organization');
  const { organization } = useMembership();
  const { memberCount, teamCount, activeInviteCount } = overview;
  return (
    <SummaryCard
      illustration={officeBuilding}
      title={organization.name}
      message={t('since', {
        date: formatDate(organization.createdAt, 'medium'),
      })}
    >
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
    </SummaryCard>
  );
}
