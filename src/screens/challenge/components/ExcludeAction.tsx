import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IndividualStanding } from '../../../api/leaderboards';
import { Row } from '../../../components/Row';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { showToast } from '../../../components/Toast';
import { runAfterSheetCloses } from '../../../components/sheetDismissal';
import { useExcludeMutation } from '../../../hooks/exclusions';
import { createTextSchema } from '../../../i18n/schemas';

const REASON_SCHEMA = createTextSchema({ min: 3, max: 200 });

interface ExcludeActionProps {
  standing: IndividualStanding;
  onExcluded: () => void;
}

/** HR's row for excluding a participation from the ranking, and the sheet that asks why. */
export function ExcludeAction({
  standing,
  onExcluded,
}: ExcludeActionProps): ReactElement {
  const { alias, participationId } = standing;
  const { t } = useTranslation('leaderboard', { keyPrefix: 'exclude' });
  const [isOpen, setIsOpen] = useState(false);
  const exclude = useExcludeMutation();

  const submitReason = async (reason: string): Promise<void> => {
    await exclude.mutateAsync({ participationId, reason });
    runAfterSheetCloses(onExcluded);
    showToast(t('done', { alias }));
  };

  return (
    <>
      <Row
        isDestructive
        icon={UserX}
        title={t('action')}
        onPress={() => setIsOpen(true)}
      />
      <TextPromptSheet
        isDestructive
        title={t('title', { alias })}
        message={t('message')}
        label={t('reason')}
        schema={REASON_SCHEMA}
        submitLabel={t('confirm')}
        isOpen={isOpen}
        onSubmit={submitReason}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
