import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Invite } from '../../../api/invites';
import { Badge } from '../../../components/Badge';
import { Card, PressableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { formatDate, formatNumber } from '../../../lib/format';

/** An active invite's card opens it; the others only show their status. */
export function InviteCard({
  invite,
  onPress,
}: {
  invite: Invite;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('invites');
  const { code, status, teamName, uses, maxUses } = invite;
  const usesText = t('uses', {
    uses: formatNumber(uses),
    maxUses: formatNumber(maxUses),
  });

  if (status !== 'active') {
    return (
      <Card className="flex-row flex-wrap items-center justify-between">
        <View>
          <Text
            variant="subheading"
            color="textMuted"
            className="tracking-widest"
          >
            {code}
          </Text>
          <Text variant="caption">{usesText}</Text>
        </View>
        <Badge label={t(`status.${status}`)} tone="neutral" />
      </Card>
    );
  }

  const audienceText =
    teamName === null ? t('forAnyTeam') : t('forTeam', { name: teamName });
  const expiryText = t('expires', { date: formatDate(invite.expiresAt) });
  return (
    <PressableCard
      label={[code, audienceText, usesText, expiryText].join(', ')}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading" className="tracking-widest">
            {code}
          </Text>
          <Text variant="caption">{audienceText}</Text>
        </View>
        <View className="h-12 w-12 items-center justify-center rounded-field bg-primarySoft">
          <Icon icon={QrCodeIcon} color="primary" size={24} />
        </View>
      </View>
      <ProgressBar progress={uses / maxUses} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" weight="medium" color="text">
          {usesText}
        </Text>
        <Text variant="caption">{expiryText}</Text>
      </View>
    </PressableCard>
  );
}
