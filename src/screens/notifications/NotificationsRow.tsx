import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { useMembership } from '../../hooks/me';
import { usePushPermissionQuery } from '../../hooks/notifications';

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation('notifications', { keyPrefix: 'settings' });
  const navigation = useNavigation();
  const { member } = useMembership();
  const { data: isPermitted = true } = usePushPermissionQuery();
  const hasReminders =
    isPermitted && (member.startReminderEnabled || member.endReminderEnabled);
  return (
    <Row
      icon={Bell}
      title={t('title')}
      value={t(hasReminders ? 'on' : 'off')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
