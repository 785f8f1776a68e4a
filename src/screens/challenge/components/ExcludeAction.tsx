import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IndividualStanding } from '../../../api/leaderboards';
import { Row } from '../../../components/Row';
import { runAfterSheetCloses } from '../../../components/sheetDismissal';
import { ExclusionSheet } from './ExclusionSheet';

interface ExcludeActionProps {
  standing: IndividualStanding;
  onExcluded: () => void;
}

/** HR's row for excluding a participation from the ranking, and the sheet for the reason. */
export function ExcludeAction({
  standing,
  onExcluded,
}: ExcludeActionProps): ReactElement {
  const { t } = useTranslation('leaderboard', { keyPrefix: 'exclude' });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        isDestructive
        icon={UserX}
        title={t('action')}
        onPress={() => setIsOpen(true)}
      />
      <ExclusionSheet
        participationId={standing.participationId}
        alias={standing.alias}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onExcluded={() => runAfterSheetCloses(onExcluded)}
      />
    </>
  );
}
