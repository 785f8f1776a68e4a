import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InvitationPreview } from '../../../api/invitations';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../lib/format';

const MAX_LISTED_TEAM_COUNT = 30;

interface PreviewCardProps {
  preview: InvitationPreview;
}

function UnlistedCount({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation('invitations');
  return count > 0 ? (
    <Text variant="caption">
      {t('preview.more', { value: formatNumber(count) })}
    </Text>
  ) : null;
}

export function ErrorsCard({
  preview: { errors, errorCount },
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation('invitations');
  return (
    <Card title={t('preview.errorsTitle')}>
      {errors.map(({ row, message }, index) => (
        <View key={index} accessible className="flex-row items-start gap-2.5">
          <Badge tone="warning" label={t('preview.row', { row })} />
          <Text variant="caption" color="text" className="flex-1 pt-0.5">
            {message}
          </Text>
        </View>
      ))}
      <UnlistedCount count={errorCount - errors.length} />
    </Card>
  );
}

export function NewTeamsCard({
  preview: { newTeamNames },
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation('invitations');
  return (
    <Card title={t('preview.newTeamsTitle')}>
      <View className="flex-row flex-wrap gap-2">
        {newTeamNames.slice(0, MAX_LISTED_TEAM_COUNT).map(name => (
          <Badge key={name} label={name} />
        ))}
      </View>
      <UnlistedCount count={newTeamNames.length - MAX_LISTED_TEAM_COUNT} />
    </Card>
  );
}

export function InviteesCard({
  preview: { invitees, invitationCount },
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation('invitations');
  return (
    <Card title={t('preview.inviteesTitle')}>
      {invitees.map(({ email, teamName }) => (
        <View
          key={email}
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3"
        >
          <Text variant="caption" color="text" className="max-w-full">
            {email}
          </Text>
          {teamName !== null && <Text variant="caption">{teamName}</Text>}
        </View>
      ))}
      <UnlistedCount count={invitationCount - invitees.length} />
    </Card>
  );
}
