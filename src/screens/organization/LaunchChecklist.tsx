import rocket from '@iconify-icons/fluent-emoji-flat/rocket';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Network from 'lucide-react-native/icons/network';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schema } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Illustration } from '../../components/Illustration';
import { ProgressRing } from '../../components/ProgressRing';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useUpdateOrganizationMutation } from '../../hooks/organizationAdmin';

const STEPS = [
  { key: 'hasTeams', icon: Network, route: 'Teams' },
  { key: 'hasInvitations', icon: UserPlus, route: 'Invites' },
  { key: 'hasChallenge', icon: Trophy, route: 'ChallengeTemplates' },
] as const;

/** The card on a new HR admin's Home. */
export function LaunchChecklist({
  checklist,
}: {
  checklist: Schema<'LaunchChecklist'>;
}): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useNavigation();
  const mutation = useUpdateOrganizationMutation();
  const doneCount = STEPS.filter(({ key }) => checklist[key]).length;

  const dismissChecklist = (): void =>
    mutation.mutate(
      { isChecklistDismissed: true },
      { onError: error => showToast(getErrorMessage(error), 'error') },
    );

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <ProgressRing progress={doneCount / STEPS.length} size={60}>
          <Illustration source={rocket} size={28} />
        </ProgressRing>
        <View className="flex-1">
          <Text variant="subheading" role="heading">
            {t('checklist.title')}
          </Text>
          <Text variant="caption">
            {t('checklist.progress', { doneCount, stepCount: STEPS.length })}
          </Text>
        </View>
        <View className="-mr-2 -mt-2 self-start">
          <IconButton
            icon={X}
            label={t('checklist.dismiss')}
            variant="plain"
            color="textMuted"
            isDisabled={mutation.isPending}
            onPress={dismissChecklist}
          />
        </View>
      </View>
      <View className="-mb-2">
        {STEPS.map(({ key, icon, route }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`checklist.${key}.title`)}
            subtitle={checklist[key] ? undefined : t(`checklist.${key}.hint`)}
            badge={
              checklist[key] ? (
                <Badge
                  label={t('checklist.done')}
                  tone="success"
                  icon={Check}
                />
              ) : undefined
            }
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </Card>
  );
}
