import alarmClock from '@iconify-icons/fluent-emoji-flat/alarm-clock';
import gemStone from '@iconify-icons/fluent-emoji-flat/gem-stone';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IllustrationTile } from '../../components/Illustration';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useMembership } from '../../hooks/me';
import { usePlanStatusCheck } from '../../hooks/plan';
import { formatDate } from '../../lib/format';
import { countDaysLeft } from '../../lib/plan';
import { PlanActions } from './PlanActions';

const STATUS_STYLES = {
  trial: { illustration: hourglass, tone: 'warning' },
  active: { illustration: gemStone, tone: 'success' },
  expired: { illustration: alarmClock, tone: 'danger' },
} as const;

/** A subscription can be renewed this many days before it ends. */
const RENEWAL_DAY_COUNT = 30;

/** The organization's plan, with the actions that an HR admin can take. */
export function PlanCard(): ReactElement {
  const { t } = useTranslation('plan');
  const { planStatus, planEndsAt, subscriptionRequestedAt } =
    useMembership().organization;
  usePlanStatusCheck();
  const { illustration, tone } = STATUS_STYLES[planStatus];
  const dayCount = countDaysLeft(planEndsAt);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IllustrationTile source={illustration} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="shrink">
            <Text variant="subheading" role="heading">
              {t(`title.${planStatus}`)}
            </Text>
            <Text variant="caption">
              {t(`dates.${planStatus}`, {
                date: formatDate(planEndsAt, 'medium'),
              })}
            </Text>
          </View>
          <Badge
            tone={tone}
            label={
              planStatus === 'trial'
                ? t('daysLeft', { count: dayCount })
                : t(`status.${planStatus}`)
            }
          />
        </View>
      </View>
      {planStatus === 'expired' && (
        <Text variant="caption">{t('expiredEffect')}</Text>
      )}
      {subscriptionRequestedAt !== null && (
        <Notice
          icon={MailCheck}
          message={t('requested', {
            date: formatDate(subscriptionRequestedAt),
          })}
        />
      )}
      {(planStatus !== 'active' || dayCount <= RENEWAL_DAY_COUNT) && (
        <PlanActions
          purchaseLabel={t(planStatus === 'active' ? 'renew' : 'subscribe')}
          isMainAction={planStatus === 'expired'}
        />
      )}
    </Card>
  );
}
