import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../api/challenges';
import { IconButton } from '../../../components/IconButton';
import { MutationConfirmSheet } from '../../../components/MutationConfirmSheet';
import type { Mutation } from '../../../hooks/invalidatingMutation';

interface DeleteDraftButtonProps {
  draft: Challenge;
  mutation: Mutation<string>;
}

export function DeleteDraftButton({
  draft,
  mutation,
}: DeleteDraftButtonProps): ReactElement {
  const { t } = useTranslation('editor');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('delete.action')}
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      <MutationConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('delete.title')}
        message={t('delete.message', { title: draft.title })}
        confirmLabel={t('delete.confirm')}
        isDestructive
        mutation={mutation}
        variables={draft.id}
        successMessage={t('delete.done')}
      />
    </>
  );
}
