import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { useMembership } from '../../../hooks/me';
import { countDaysLeft } from '../../../lib/plan';

export function OrganizationRow(): ReactElement {
  const { t } = useTranslation(['profile', 'plan']);
  const navigation = useNavigation();
  const { planStatus, planEndsAt } = useMembership().organization;
  return (
    <Row
      icon={Building}
      title={t('organization')}
      value={t(`plan:summary.${planStatus}`, {
        count: countDaysLeft(planEndsAt),
      })}
      onPress={() => navigation.navigate('Organization')}
    />
  );
}
