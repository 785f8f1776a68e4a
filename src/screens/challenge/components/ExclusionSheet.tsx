import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { showToast } from '../../../components/Toast';
import { useExcludeMutation } from '../../../hooks/exclusions';
import { createTextSchema } from '../../../i18n/schemas';

const REASON_SCHEMA = createTextSchema({ min: 3, max: 200 });

interface ExclusionSheetProps {
  participationId: string;
  alias: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Prompts HR for a reason, and excludes a participation from the ranking. */
export function ExclusionSheet({
  participationId,
  alias,
  isOpen,
  onClose,
}: ExclusionSheetProps): ReactElement {
  const { t } = useTranslation('leaderboard', { keyPrefix: 'exclude' });
  const exclude = useExcludeMutation();

  const submitReason = async (reason: string): Promise<void> => {
    await exclude.mutateAsync({ participationId, reason });
    showToast(t('done', { alias }));
  };

  return (
    <TextPromptSheet
      isDestructive
      title={t('title', { alias })}
      message={t('message')}
      label={t('reason')}
      inputProps={{ placeholder: t('reasonPlaceholder') }}
      schema={REASON_SCHEMA}
      submitLabel={t('confirm')}
      isOpen={isOpen}
      onSubmit={submitReason}
      onClose={onClose}
    />
  );
}
