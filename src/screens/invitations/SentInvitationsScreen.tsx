import envelope from '@iconify-icons/fluent-emoji-flat/envelope';
import postbox from '@iconify-icons/fluent-emoji-flat/postbox';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvitationBatch } from '../../api/invitations';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IllustrationTile } from '../../components/Illustration';
import { List } from '../../components/List';
import { MutationConfirmSheet } from '../../components/MutationConfirmSheet';
import { ActionRow } from '../../components/Row';
import { ScreenFrame } from '../../components/Screen';
import type { SheetControlProps } from '../../components/Sheet';
import { useSheetTarget } from '../../components/useSheetTarget';
import {
  useInvitationBatchesQuery,
  useRevokeInvitationBatchMutation,
} from '../../hooks/invitations';
import { getPagedItems } from '../../hooks/pagedQuery';
import { formatMoment } from '../../i18n/formatters';
import { toCountOptions } from '../../i18n/countOptions';

function BatchRow({
  batch,
  onRevoke,
}: {
  batch: InvitationBatch;
  onRevoke: () => void;
}): ReactElement {
  const { t } = useTranslation(['invitations', 'invites']);
  const name = t('history.count', toCountOptions(batch.invitationCount));
  const moment = formatMoment(batch.createdAt);
  const isUsable =
    batch.revokedAt === null && dayjs().isBefore(batch.expiresAt);
  return (
    <ActionRow
      title={name}
      subtitle={moment}
      leading={<IllustrationTile source={envelope} size={44} />}
      action={
        isUsable ? (
          <Button
            label={t('history.revoke')}
            accessibilityLabel={t('history.revokeLabel', { name, moment })}
            variant="danger"
            size="small"
            onPress={onRevoke}
          />
        ) : (
          <Badge
            tone="neutral"
            label={t(
              batch.revokedAt === null
                ? 'invites:status.expired'
                : 'invites:status.revoked',
            )}
          />
        )
      }
    />
  );
}

function RevokeBatchSheet({
  batch,
  ...sheetProps
}: SheetControlProps & { batch: InvitationBatch }): ReactElement {
  const { t } = useTranslation('invitations');
  const mutation = useRevokeInvitationBatchMutation();
  const count = batch.invitationCount;
  return (
    <MutationConfirmSheet
      {...sheetProps}
      title={t('history.revokeTitle', {
        name: t('history.count', toCountOptions(count)),
      })}
      message={t('history.revokeMessage', { count })}
      confirmLabel={t('history.revokeConfirm', { count })}
      isDestructive
      mutation={mutation}
      variables={batch.id}
      successMessage={t('history.revoked', { count })}
    />
  );
}

export function SentInvitationsScreen(): ReactElement {
  const { t } = useTranslation('invitations');
  const navigation = useNavigation();
  const query = useInvitationBatchesQuery();
  const revocation = useSheetTarget<InvitationBatch>();
  return (
    <ScreenFrame header={<Header title={t('history.title')} />}>
      <List
        query={query}
        items={getPagedItems(query)}
        getKey={batch => batch.id}
        isGrouped
        renderItem={batch => (
          <BatchRow batch={batch} onRevoke={() => revocation.open(batch)} />
        )}
        empty={
          <EmptyState
            illustration={postbox}
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{
              label: t('history.empty.action'),
              onPress: navigation.goBack,
            }}
          />
        }
      />
      {revocation.render((batch, sheet) => (
        <RevokeBatchSheet {...sheet} batch={batch} />
      ))}
    </ScreenFrame>
  );
}
