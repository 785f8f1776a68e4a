import wrappedGift from '@iconify-icons/fluent-emoji-flat/wrapped-gift';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PrizeClaim } from '../../../api/prizes';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { IllustrationTile } from '../../../components/Illustration';
import { MutationConfirmSheet } from '../../../components/MutationConfirmSheet';
import { Row, RowGroup } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useRedeemPrizeMutation } from '../../../hooks/prizes';
import { formatRank } from '../../../i18n/formatters';
import { formatDate } from '../../../lib/format';

interface VerifiedClaimProps {
  code: string;
  claim: PrizeClaim;
  onClear: () => void;
}

export function VerifiedClaim({
  code,
  claim,
  onClear,
}: VerifiedClaimProps): ReactElement {
  const { t } = useTranslation('prizes');
  const mutation = useRedeemPrizeMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {
    alias,
    avatar,
    challengeTitle: title,
    prize,
    rank,
    redeemedAt,
  } = mutation.data ?? claim;
  const isRedeemed = redeemedAt !== null;
  const status = isRedeemed
    ? t('claim.redeemed', { date: formatDate(redeemedAt, 'medium') })
    : t('claim.valid');
  useAnnouncement(status);
  return (
    <Screen
      header={<Header title={t('claim.title')} />}
      footer={
        <>
          {!isRedeemed && (
            <Button
              label={t('claim.redeem')}
              onPress={() => setIsConfirming(true)}
            />
          )}
          <Button
            label={t('claim.another')}
            variant={isRedeemed ? 'primary' : 'outline'}
            onPress={onClear}
          />
        </>
      }
    >
      <Card>
        <View className="items-center gap-2 py-4">
          <Avatar name={avatar} size={104} />
          <Text
            variant="title"
            role="heading"
            className="max-w-full text-center"
          >
            {alias}
          </Text>
          <Text color="textMuted" className="max-w-full text-center">
            {rank === null
              ? t('claim.drawnWinner', { title })
              : t('claim.rankedWinner', { title, rank: formatRank(rank) })}
          </Text>
          <Badge
            label={status}
            tone={isRedeemed ? 'warning' : 'success'}
            icon={isRedeemed ? CheckCheck : Check}
            className="mt-1"
          />
        </View>
      </Card>
      {prize !== null && (
        <RowGroup>
          <Row
            title={prize}
            subtitle={t('claim.prize')}
            leading={<IllustrationTile source={wrappedGift} />}
          />
        </RowGroup>
      )}
      <MutationConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('claim.redeemTitle')}
        message={t('claim.redeemMessage')}
        confirmLabel={t('claim.redeemConfirm')}
        mutation={mutation}
        variables={code}
        successMessage={t('claim.redeemDone')}
      />
    </Screen>
  );
}
