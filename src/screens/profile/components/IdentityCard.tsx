import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useMembership } from '../../../hooks/me';

export function IdentityCard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('profile');
  const { member, organization } = useMembership();
  return (
    <Card>
      <View className="flex-row items-center gap-3.5">
        <Avatar name={member.avatar} size={72} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
            <Text variant="heading" className="max-w-full">
              {member.alias}
            </Text>
            {member.role !== 'employee' && (
              <Badge label={t(`roles.${member.role}`)} />
            )}
          </View>
          <Text variant="caption">
            {t('affiliation', {
              team: member.teamName,
              organization: organization.name,
            })}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
