import wrappedGift from '@iconify-icons/fluent-emoji-flat/wrapped-gift';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { useMembership } from '../../../hooks/me';
import { useServices } from '../../../hooks/runtime';
import { formatDate } from '../../../lib/format';

/** Shows the code only after the member has read what claiming reveals. */
function ClaimCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'results.prize' });
  const { alias } = useMembership().member;
  const { textSharing } = useServices();
  const [isRevealed, setIsRevealed] = useState(false);

  async function copyCode(): Promise<void> {
    await textSharing.copyText(code);
    showToast(t('copied'));
  }

  if (!isRevealed) {
    return (
      <>
        <Notice tone="warning" icon={Eye} message={t('warning', { alias })} />
        <Button label={t('reveal')} onPress={() => setIsRevealed(true)} />
      </>
    );
  }
  return (
    <>
      <View className="items-center gap-1 rounded-field bg-field p-4">
        <Text variant="footnote">{t('codeLabel')}</Text>
        <Text selectable variant="title" className="text-center tracking-[2px]">
          {code}
        </Text>
        <Text variant="caption" className="text-center">
          {t('instructions')}
        </Text>
      </View>
      <Button
        label={t('copy')}
        icon={Copy}
        variant="secondary"
        onPress={copyCode}
      />
    </>
  );
}

interface PrizeCardProps {
  prize: Schema<'OwnPrize'>;
  /** The challenge's prize line. */
  description: string | null;
}

export function PrizeCard({
  prize,
  description,
}: PrizeCardProps): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'results.prize' });
  return (
    <SummaryCard
      illustration={wrappedGift}
      title={t(prize.rank === null ? 'drawTitle' : 'title')}
      message={description ?? t('noDescription')}
    >
      {prize.redeemedAt ? (
        <Notice
          tone="success"
          icon={CircleCheck}
          message={t('redeemed', { date: formatDate(prize.redeemedAt) })}
        />
      ) : (
        <ClaimCode code={prize.claimCode} />
      )}
    </SummaryCard>
  );
}
