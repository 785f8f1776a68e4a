import Check from 'lucide-react-native/icons/check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayEntry } from '../../../api/entries';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { formatQuantity } from '../../../i18n/formatters';
import { KIND_METRICS, type Metric } from '../../../lib/challengeKinds';
import { getToday } from '../../../lib/dates';
import { formatDate, formatTime } from '../../../lib/format';
import { describeDay, type CountingRules } from '../describeDay';
import type { ListedDay } from '../listDays';

const SOURCE_ICONS = {
  manual: UserRound,
  healthStore: HeartPulse,
  strava: Route,
};

interface EntryLineProps {
  entry: DayEntry;
  metric: Metric;
  /** False when the date's total already gives the entry's value. */
  showsValue: boolean;
}

function EntryLine({
  entry,
  metric,
  showsValue,
}: EntryLineProps): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'days' });
  const isLargeText = useIsLargeText();
  const isCounted = entry.status === 'counted';
  const source = t(`source.${entry.source}`);
  const quantity = formatQuantity(entry.value, metric);
  return (
    <View accessible className="flex-row gap-2">
      <View className={isLargeText ? 'pt-2.5' : 'pt-0.5'}>
        <Icon icon={SOURCE_ICONS[entry.source]} color="textMuted" size={16} />
      </View>
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <Text variant="caption">
          {entry.startedAt
            ? t('sourceAt', { source, time: formatTime(entry.startedAt) })
            : source}
        </Text>
        {showsValue && (
          <Text variant="caption" color={isCounted ? 'text' : 'textMuted'}>
            {isCounted ? quantity : t('notCounted', { quantity })}
          </Text>
        )}
      </View>
    </View>
  );
}

interface DayCardProps {
  day: ListedDay;
  rules: CountingRules;
  /** Whether the date still accepts manual entries. */
  isEditable: boolean;
  onCorrect: () => void;
  onRemove: () => void;
}

export function DayCard({
  day,
  rules,
  isEditable,
  onCorrect,
  onRemove,
}: DayCardProps): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'days' });
  const isLargeText = useIsLargeText();
  const metric = KIND_METRICS[rules.kind];
  const date = formatDate(day.date, 'shortWithWeekday');
  const { pendingValue } = day;
  const reasons = describeDay(day, rules);
  if (pendingValue !== null) {
    reasons.push(
      pendingValue > 0
        ? t('reason.pendingValue', {
            quantity: formatQuantity(pendingValue, metric),
          })
        : t('reason.pendingRemoval'),
    );
  }

  const hasActions = isEditable && Boolean(pendingValue ?? day.manualValue);

  return (
    <View className="gap-1 rounded-card bg-surface px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text weight="medium" role="heading">
          {day.date === getToday() ? t('today') : date}
        </Text>
        {day.isOnTarget && (
          <Badge label={t('onTarget')} tone="success" icon={Check} />
        )}
        {pendingValue !== null && <Badge label={t('pending')} tone="warning" />}
        <Text
          variant="subheading"
          weight="semibold"
          className={isLargeText ? 'basis-full' : 'ml-auto'}
        >
          {formatQuantity(day.countedValue, metric)}
        </Text>
      </View>
      <View className="flex-row items-center">
        <View className="flex-1 gap-1.5">
          {day.entries.map(entry => (
            <EntryLine
              key={entry.id}
              entry={entry}
              metric={metric}
              showsValue={day.entries.length > 1 || day.isCapped}
            />
          ))}
        </View>
        {hasActions && (
          <View className="-my-1 -mr-3 flex-row">
            <IconButton
              icon={Pencil}
              label={t('correctLabel', { date })}
              variant="plain"
              color="primary"
              onPress={onCorrect}
            />
            <IconButton
              icon={Trash}
              label={t('removeLabel', { date })}
              variant="plain"
              color="textMuted"
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      {reasons.length > 0 && (
        <View className="my-1 gap-1 rounded-tile bg-field px-3 py-2">
          {reasons.map(reason => (
            <Text key={reason} variant="caption" color="text">
              {reason}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
