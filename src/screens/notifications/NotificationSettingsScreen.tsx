import bellWithSlash from '@iconify-icons/fluent-emoji-flat/bell-with-slash';
import dayjs from 'dayjs';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { RowGroup, SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SummaryCard } from '../../components/SummaryCard';
import { showToast } from '../../components/Toast';
import { useAccountSync } from '../../hooks/accountSync';
import { useMembership, useUpdateMeMutation } from '../../hooks/me';
import {
  useAllowPushMutation,
  usePushPermissionQuery,
} from '../../hooks/notifications';
import { formatTime } from '../../lib/format';

/** The local hour at which the server schedules reminders. */
const REMINDER_HOUR = 9;

const SETTING_ICONS = {
  startReminderEnabled: AlarmClock,
  endReminderEnabled: Hourglass,
  startEmailEnabled: Mail,
};

function SettingSwitch({
  name,
}: {
  name: keyof typeof SETTING_ICONS;
}): ReactElement {
  const { t } = useTranslation('notifications', { keyPrefix: 'settings' });
  const { member } = useMembership();
  const { reminders } = useAccountSync();
  const update = useUpdateMeMutation();

  function saveSetting(isEnabled: boolean): void {
    update.mutateAsync({ [name]: isEnabled }).then(
      () => reminders.refresh(),
      error => showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <SwitchRow
      icon={SETTING_ICONS[name]}
      title={t(`${name}.title`)}
      subtitle={t(`${name}.subtitle`, {
        time: formatTime(dayjs().hour(REMINDER_HOUR).minute(0).valueOf()),
      })}
      value={update.isPending ? Boolean(update.variables[name]) : member[name]}
      onChange={saveSetting}
    />
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications', { keyPrefix: 'settings' });
  const { data: isPermitted = true } = usePushPermissionQuery();
  const allowPush = useAllowPushMutation();

  return (
    <Screen header={<Header title={t('title')} />}>
      {!isPermitted && (
        <SummaryCard
          illustration={bellWithSlash}
          title={t('blockedTitle')}
          message={t('blockedMessage')}
        >
          <Button
            label={t('allow')}
            isLoading={allowPush.isPending}
            onPress={allowPush.mutate}
          />
        </SummaryCard>
      )}
      <SectionTitle title={t('remindersTitle')} />
      <RowGroup>
        <SettingSwitch name="startReminderEnabled" />
        <SettingSwitch name="endReminderEnabled" />
      </RowGroup>
      <SectionTitle title={t('emailTitle')} />
      <RowGroup>
        <SettingSwitch name="startEmailEnabled" />
      </RowGroup>
    </Screen>
  );
}
