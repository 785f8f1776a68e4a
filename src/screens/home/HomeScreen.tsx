import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { Home } from '../../api/home';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { LargeHeader } from '../../components/Header';
import { PlanExpiredNotice } from '../../components/PlanExpiredNotice';
import { QueryFallback, StaleDataNotice } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { useHomeQuery } from '../../hooks/home';
import { useMembership } from '../../hooks/me';
import { useSyncActivity } from '../../hooks/accountSync';
import { getToday } from '../../lib/dates';
import { formatDate } from '../../lib/format';
import { ConnectHealthCard } from '../connections/ConnectHealthCard';
import { SyncBanner } from '../connections/SyncBanner';
import { RefusedEntries } from '../days/RefusedEntries';
import { InboxButton } from '../notifications/InboxButton';
import { LaunchChecklist } from '../organization/LaunchChecklist';
import { ProgressCard } from './components/ProgressCard';
import { StreakCard } from './components/StreakCard';

export function HomeScreen(): ReactElement {
  const query = useHomeQuery();
  const syncActivity = useSyncActivity();
  return (
    <Screen
      header={<HomeHeader unreadCount={query.data?.unreadNotificationCount} />}
      onRefresh={() => Promise.all([syncActivity(), query.refetch()])}
    >
      {query.data?.challenges.length ? (
        <SyncBanner query={query} />
      ) : (
        <StaleDataNotice query={query} />
      )}
      <PlanExpiredNotice />
      <RefusedEntries />
      {query.data?.launchChecklist && (
        <LaunchChecklist checklist={query.data.launchChecklist} />
      )}
      {query.data ? (
        <HomeContent home={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function HomeHeader({ unreadCount }: { unreadCount?: number }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { member } = useMembership();
  const isNarrow = useIsNarrowWindow();
  return (
    <LargeHeader
      overline={formatDate(getToday(), 'long')}
      title={t('greeting', { alias: member.alias })}
      actions={
        <>
          <InboxButton unreadCount={unreadCount} />
          {/* The Profile tab duplicates this button, so a narrow window gives its width to the greeting. */}
          {!isNarrow && (
            <Pressable
              role="button"
              aria-label={t('openProfile')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
              className="active:opacity-70"
            >
              <Avatar name={member.avatar} size={44} />
            </Pressable>
          )}
        </>
      }
    />
  );
}

function HomeContent({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  if (home.challenges.length === 0) {
    return (
      <>
        <EmptyState
          illustration={seedling}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Browse' }),
          }}
        />
        <ConnectHealthCard />
      </>
    );
  }
  return (
    <>
      <StreakCard
        streakDays={home.streakDays}
        week={home.week}
        today={home.today}
      />
      <SectionTitle title={t('yourChallenges')} />
      {home.challenges.map(challenge => (
        <ProgressCard key={challenge.id} challenge={challenge} />
      ))}
    </>
  );
}
