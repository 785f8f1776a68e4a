import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';

export function InboxButton({
  unreadCount = 0,
}: {
  unreadCount?: number;
}): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const hasUnread = unreadCount > 0;
  return (
    <IconButton
      icon={Bell}
      label={
        hasUnread
          ? t('inbox.openUnread', { count: unreadCount })
          : t('inbox.open')
      }
      hasDot={hasUnread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
