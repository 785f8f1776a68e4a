import bustInSilhouette from '@iconify-icons/fluent-emoji-flat/bust-in-silhouette';
import door from '@iconify-icons/fluent-emoji-flat/door';
import envelope from '@iconify-icons/fluent-emoji-flat/envelope';
import MailMinus from 'lucide-react-native/icons/mail-minus';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Block } from '../../api/members';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IllustrationTile } from '../../components/Illustration';
import { List } from '../../components/List';
import { MutationConfirmSheet } from '../../components/MutationConfirmSheet';
import { ActionRow, Row, RowGroup } from '../../components/Row';
import { ScreenFrame } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import type { SheetControlProps } from '../../components/Sheet';
import { useSheetTarget } from '../../components/useSheetTarget';
import { useBlocksQuery, useLiftBlockMutation } from '../../hooks/members';
import { getPagedItems } from '../../hooks/pagedQuery';
import { formatDate } from '../../lib/format';
import {
  LiftByEmailSheet,
  RemoveByEmailSheet,
} from './components/AddressSheets';

function BlockRow({
  block,
  onLift,
}: {
  block: Block;
  onLift: () => void;
}): ReactElement {
  const { t } = useTranslation('organization');
  const name = block.alias ?? t('removals.anonymous');
  return (
    <ActionRow
      title={name}
      subtitle={t('removals.removedOn', {
        date: formatDate(block.createdAt, 'medium'),
      })}
      leading={
        <IllustrationTile
          source={block.alias === null ? envelope : bustInSilhouette}
          size={44}
          isRound
        />
      }
      action={
        <Button
          label={t('removals.lift')}
          accessibilityLabel={t('removals.liftLabel', { name })}
          variant="secondary"
          size="small"
          onPress={onLift}
        />
      }
    />
  );
}

function LiftBlockSheet({
  block,
  ...sheetProps
}: SheetControlProps & { block: Block }): ReactElement {
  const { t } = useTranslation('organization');
  const mutation = useLiftBlockMutation();
  return (
    <MutationConfirmSheet
      {...sheetProps}
      title={
        block.alias === null
          ? t('removals.liftAnonymousTitle')
          : t('removals.liftTitle', { alias: block.alias })
      }
      message={t('removals.liftMessage')}
      confirmLabel={t('removals.liftConfirm')}
      mutation={mutation}
      variables={block.id}
      successMessage={t('removals.lifted')}
    />
  );
}

export function RemovalsScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const query = useBlocksQuery();
  const blocks = getPagedItems(query);
  const [openSheet, setOpenSheet] = useState<'remove' | 'lift' | null>(null);
  const lifting = useSheetTarget<Block>();
  return (
    <ScreenFrame header={<Header title={t('removals.title')} />}>
      <List
        query={query}
        items={blocks}
        getKey={block => block.id}
        isGrouped
        header={
          <>
            <RowGroup>
              <Row
                icon={MailMinus}
                title={t('removals.byEmail')}
                subtitle={t('removals.byEmailHint')}
                onPress={() => setOpenSheet('remove')}
              />
              <Row
                icon={Undo}
                title={t('removals.liftByEmail')}
                subtitle={t('removals.liftByEmailHint')}
                onPress={() => setOpenSheet('lift')}
              />
            </RowGroup>
            {blocks.length > 0 && (
              <SectionTitle title={t('removals.listTitle')} />
            )}
          </>
        }
        empty={
          <EmptyState
            illustration={door}
            title={t('removals.empty.title')}
            message={t('removals.empty.message')}
          />
        }
        renderItem={block => (
          <BlockRow block={block} onLift={() => lifting.open(block)} />
        )}
      />
      <RemoveByEmailSheet
        isOpen={openSheet === 'remove'}
        onClose={() => setOpenSheet(null)}
      />
      <LiftByEmailSheet
        isOpen={openSheet === 'lift'}
        onClose={() => setOpenSheet(null)}
      />
      {lifting.render((block, sheet) => (
        <LiftBlockSheet {...sheet} block={block} />
      ))}
    </ScreenFrame>
  );
}
