import Building from 'lucide-react-native/icons/building-2';
import Scale from 'lucide-react-native/icons/scale';
import Sigma from 'lucide-react-native/icons/sigma';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { useMembership } from '../../../hooks/me';
import { useChallengeForm } from '../form/useChallengeForm';

export function AudienceSection(): ReactElement {
  const { t } = useTranslation('editor');
  const { member, organization } = useMembership();
  const { control } = useChallengeForm();
  const scope = useController({ control, name: 'scope' });
  const scoring = useController({ control, name: 'scoring' });
  const organizationChoice = {
    value: 'org',
    title: t('audience.org'),
    subtitle: t('audience.orgHint', { name: organization.name }),
    icon: Building,
  };
  const teamChoice = {
    value: 'team',
    title: t('audience.team'),
    subtitle: t('audience.teamHint', { name: member.teamName }),
    icon: Users,
  };
  return (
    <>
      <Card title={t('audience.title')}>
        <ChoiceGroup
          label={t('audience.title')}
          choices={
            member.role === 'hr'
              ? [organizationChoice, teamChoice]
              : [teamChoice]
          }
          value={scope.field.value}
          onChange={scope.field.onChange}
          error={scope.fieldState.error?.message}
        />
      </Card>
      <Card title={t('scoring.title')}>
        <ChoiceGroup
          label={t('scoring.title')}
          choices={[
            {
              value: 'teamAverage',
              title: t('scoring.teamAverage'),
              subtitle: t('scoring.teamAverageHint'),
              icon: Scale,
            },
            {
              value: 'total',
              title: t('scoring.total'),
              subtitle: t('scoring.totalHint'),
              icon: Sigma,
            },
          ]}
          value={scoring.field.value}
          onChange={scoring.field.onChange}
          error={scoring.fieldState.error?.message}
        />
      </Card>
    </>
  );
}
