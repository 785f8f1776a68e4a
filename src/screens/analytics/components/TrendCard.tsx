import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analytics } from '../../../api/analytics';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { TrendChart } from './TrendChart';

/** One challenge's daily sum, or active members per day where units cannot be added. */
export function TrendCard({
  trend,
  metric,
}: Pick<Analytics, 'trend' | 'metric'>): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'trend' });
  const title = metric === null ? t('activePeople') : t(`metric.${metric}`);
  const points = trend.map(({ date, value, activeMembers }) => ({
    date,
    value: value ?? activeMembers,
  }));
  return (
    <Card title={title}>
      {points.some(({ value }) => value > 0) ? (
        <TrendChart title={title} points={points} />
      ) : (
        <Notice tone="neutral" message={t('empty')} />
      )}
    </Card>
  );
}
