import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../api/challenges';
import type { IndividualStanding } from '../../../api/leaderboards';
import { Row } from '../../../components/Row';
import { runAfterSheetCloses } from '../../../components/sheetDismissal';
import { useSheetTarget } from '../../../components/useSheetTarget';
import { useIsHr } from '../../../hooks/roles';
import { MemberActionsSheet } from '../../community/MemberActionsSheet';
import { ExclusionSheet } from './ExclusionSheet';

interface ParticipantSheet {
  selectStanding: (standing: IndividualStanding) => void;
  participantSheet: ReactElement;
}

/** The sheets that another member's leaderboard row opens: cheer, report and, for HR, exclude. */
export function useParticipantSheet(challenge: Challenge): ParticipantSheet {
  const { t } = useTranslation('leaderboard');
  const canExclude = useIsHr() && !challenge.isFinal;
  const actionsSheet = useSheetTarget<IndividualStanding>();
  const exclusionSheet = useSheetTarget<IndividualStanding>();
  return {
    selectStanding: actionsSheet.open,
    participantSheet: (
      <>
        {actionsSheet.render((standing, sheet) => (
          <MemberActionsSheet {...sheet} member={standing}>
            {canExclude && (
              <Row
                isDestructive
                icon={UserX}
                title={t('exclude.action')}
                trailing={null}
                onPress={() => {
                  sheet.onClose();
                  runAfterSheetCloses(() => exclusionSheet.open(standing));
                }}
              />
            )}
          </MemberActionsSheet>
        ))}
        {exclusionSheet.render(({ participationId, alias }, sheet) => (
          <ExclusionSheet
            {...sheet}
            participationId={participationId}
            alias={alias}
          />
        ))}
      </>
    ),
  };
}
