import admissionTickets from '@iconify-icons/fluent-emoji-flat/admission-tickets';
import mailbox from '@iconify-icons/fluent-emoji-flat/open-mailbox-with-raised-flag';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invite } from '../../api/invites';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IllustrationTile } from '../../components/Illustration';
import { List } from '../../components/List';
import { MutationConfirmSheet } from '../../components/MutationConfirmSheet';
import { Row, RowGroup } from '../../components/Row';
import { ScreenFrame } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import type { SheetControlProps } from '../../components/Sheet';
import { useSheetTarget } from '../../components/useSheetTarget';
import { useInvitesQuery, useRevokeInviteMutation } from '../../hooks/invites';
import { getPagedItems } from '../../hooks/pagedQuery';
import { InviteCard } from './components/InviteCard';
import { InviteSheet } from './components/InviteSheet';
import { NewInviteSheet } from './components/NewInviteSheet';

function RevokeInviteSheet({
  invite,
  ...sheetProps
}: SheetControlProps & { invite: Invite }): ReactElement {
  const { t } = useTranslation('invites');
  const mutation = useRevokeInviteMutation();
  return (
    <MutationConfirmSheet
      {...sheetProps}
      title={t('revoke.title', { code: invite.code })}
      message={t('revoke.message')}
      confirmLabel={t('revoke.confirm')}
      isDestructive
      mutation={mutation}
      variables={invite.id}
      successMessage={t('revoke.done')}
    />
  );
}

export function InvitesScreen(): ReactElement {
  const { t } = useTranslation('invites');
  const navigation = useNavigation();
  const query = useInvitesQuery();
  const invites = getPagedItems(query);
  const [isCreating, setIsCreating] = useState(false);
  const details = useSheetTarget<Invite>();
  const revocation = useSheetTarget<Invite>();
  return (
    <ScreenFrame
      header={<Header title={t('title')} />}
      footer={
        <Button
          label={t('create')}
          icon={Plus}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <List
        query={query}
        items={invites}
        getKey={invite => invite.id}
        header={
          <>
            <RowGroup>
              <Row
                title={t('byEmail')}
                subtitle={t('byEmailHint')}
                leading={<IllustrationTile source={mailbox} />}
                onPress={() => navigation.navigate('BulkInvitation')}
              />
            </RowGroup>
            {invites.length > 0 && <SectionTitle title={t('listTitle')} />}
          </>
        }
        empty={
          <EmptyState
            illustration={admissionTickets}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        renderItem={invite => (
          <InviteCard invite={invite} onPress={() => details.open(invite)} />
        )}
      />
      <NewInviteSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={details.open}
      />
      {details.render((invite, sheet) => (
        <InviteSheet
          {...sheet}
          invite={invite}
          onRevoke={() => revocation.open(invite)}
        />
      ))}
      {revocation.render((invite, sheet) => (
        <RevokeInviteSheet {...sheet} invite={invite} />
      ))}
    </ScreenFrame>
  );
}
