import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../hooks/me';
import { Notice } from './Notice';

/** Shows that the plan has expired and who can renew it. Renders nothing otherwise. */
export function PlanExpiredNotice(): ReactElement | null {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { member, organization } = useMembership();
  if (organization.planStatus !== 'expired') {
    return null;
  }
  if (member.role !== 'hr') {
    return <Notice tone="warning" message={t('expiredNotice.member')} />;
  }
  return (
    <Notice
      tone="warning"
      message={t('expiredNotice.hr')}
      action={{
        label: t('renew'),
        onPress: () => navigation.navigate('Organization'),
      }}
    />
  );
}
