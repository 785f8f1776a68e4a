import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../api/challenges';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { QueryFallback } from '../../components/QueryState';
import { Screen, ScreenFrame } from '../../components/Screen';
import { useSheetTarget } from '../../components/useSheetTarget';
import { useSyncActivity } from '../../hooks/accountSync';
import { useChallengeQuery } from '../../hooks/challenges';
import { useMyDaysQuery, usePendingEntries } from '../../hooks/entries';
import type { IsoDate } from '../../lib/dates';
import { LogEntrySheet } from '../challenge/components/LogEntrySheet';
import { DayCard } from './components/DayCard';
import { DaysSummary } from './components/DaysSummary';
import { RemoveEntrySheet } from './components/RemoveEntrySheet';
import { listDays, type ListedDay } from './listDays';
import { RefusedEntries } from './RefusedEntries';

function DayList({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'days' });
  const query = useMyDaysQuery(challenge.id);
  const pendingEntries = usePendingEntries(challenge.id);
  const syncActivity = useSyncActivity();
  const logSheet = useSheetTarget<IsoDate | undefined>();
  const removeSheet = useSheetTarget<ListedDay>();
  const {
    items = [],
    loggableSpans = [],
    combination = 'sum',
  } = query.data ?? {};

  return (
    <>
      <List
        query={query}
        onRefresh={() => Promise.all([syncActivity(), query.refetch()])}
        items={query.data ? listDays(items, pendingEntries) : []}
        getKey={day => day.date}
        header={
          <>
            <RefusedEntries challengeId={challenge.id} />
            <DaysSummary challenge={challenge} days={items} />
          </>
        }
        renderItem={day => (
          <DayCard
            day={day}
            rules={{ kind: challenge.kind, combination }}
            isEditable={loggableSpans.some(
              ({ from, to }) => from <= day.date && day.date <= to,
            )}
            onCorrect={() => logSheet.open(day.date)}
            onRemove={() => removeSheet.open(day)}
          />
        )}
        empty={
          <EmptyState
            illustration={spiralCalendar}
            title={t('empty.title')}
            message={t('empty.message')}
            action={
              loggableSpans.length > 0
                ? {
                    label: t('empty.action'),
                    onPress: () => logSheet.open(undefined),
                  }
                : undefined
            }
          />
        }
      />
      {logSheet.render((date, sheet) => (
        <LogEntrySheet {...sheet} challenge={challenge} initialDate={date} />
      ))}
      {removeSheet.render((day, sheet) => (
        <RemoveEntrySheet {...sheet} challenge={challenge} day={day} />
      ))}
    </>
  );
}

export function MyDaysScreen({
  route,
}: StaticScreenProps<{ challengeId: string }>): ReactElement {
  const { t } = useTranslation('sync');
  const query = useChallengeQuery(route.params.challengeId);
  const header = <Header title={t('days.title')} />;
  return query.data ? (
    <ScreenFrame header={header}>
      <DayList challenge={query.data} />
    </ScreenFrame>
  ) : (
    <Screen header={header}>
      <QueryFallback query={query} />
    </Screen>
  );
}
