import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analytics } from '../../../api/analytics';
import { Card } from '../../../components/Card';
import { formatNumber } from '../../../lib/format';
import { BarRow } from './BarRow';

const STAGES = ['headcount', 'joined', 'active', 'reachedGoal'] as const;

/** Staff, joined, active and reached goal. It shows once the organization has a headcount. */
export function FunnelCard({
  funnel,
}: Pick<Analytics, 'funnel'>): ReactElement | null {
  const { t } = useTranslation('analytics', { keyPrefix: 'funnel' });
  if (funnel === null) {
    return null;
  }

  return (
    <Card title={t('title')}>
      {STAGES.map(stage => (
        <BarRow
          key={stage}
          label={t(stage)}
          value={formatNumber(funnel[stage])}
          progress={funnel[stage] / funnel.headcount}
        />
      ))}
    </Card>
  );
}
