import bell from '@iconify-icons/fluent-emoji-flat/bell';
import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { ScreenFrame } from '../../components/Screen';
import {
  useInboxQuery,
  useMarkInboxReadMutation,
} from '../../hooks/notifications';
import { getPagedItems } from '../../hooks/pagedQuery';
import { useAgeText } from '../../hooks/useAgeText';
import { NotificationRow } from './components/NotificationRow';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('notifications', { keyPrefix: 'inbox' });
  const navigation = useNavigation();
  const getAgeText = useAgeText();
  const query = useInboxQuery();
  const { mutate: markRead } = useMarkInboxReadMutation();
  // Marking during a fetch could hide the "New" badge of an item not yet shown.
  const hasShownUnread =
    !query.isFetching && Boolean(query.data?.pages[0]?.unreadCount);

  useEffect(() => {
    if (hasShownUnread) {
      markRead();
    }
  }, [hasShownUnread, markRead]);

  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t('settings')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <ScreenFrame
      header={<Header title={t('title')} actions={settingsButton} />}
    >
      <List
        isGrouped
        query={query}
        items={getPagedItems(query)}
        getKey={notification => notification.id}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            ageText={getAgeText(notification.createdAt)}
          />
        )}
        empty={
          <EmptyState
            illustration={bell}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{
              label: t('emptyAction'),
              onPress: () =>
                navigation.navigate(
                  'Tabs',
                  { screen: 'Browse' },
                  { pop: true },
                ),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
