import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvitationBatch } from '../../../api/invitations';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { toCountOptions } from '../../../i18n/countOptions';
import { formatDate } from '../../../lib/format';

export function SentStep({ batch }: { batch: InvitationBatch }): ReactElement {
  const { t } = useTranslation('invitations');
  const navigation = useNavigation();
  const title = t('sent.title', toCountOptions(batch.invitationCount));
  useAnnouncement(title);
  return (
    <Screen header={<Header title={t('title')} />}>
      <EmptyState
        illustration={partyPopper}
        title={title}
        message={t('sent.message', { date: formatDate(batch.expiresAt) })}
        action={{ label: t('sent.done'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
