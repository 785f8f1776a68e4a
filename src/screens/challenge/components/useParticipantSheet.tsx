import type { ReactElement } from 'react';
import type { Challenge } from '../../../api/challenges';
import type { IndividualStanding } from '../../../api/leaderboards';
import { useSheetTarget } from '../../../components/useSheetTarget';
import { useIsHr } from '../../../hooks/roles';
import { MemberActionsSheet } from '../../community/MemberActionsSheet';
import { ExcludeAction } from './ExcludeAction';

interface ParticipantSheet {
  selectStanding: (standing: IndividualStanding) => void;
  participantSheet: ReactElement | null;
}

/** The sheet behind another member's leaderboard row: cheer, report and, for HR, exclude. */
export function useParticipantSheet(challenge: Challenge): ParticipantSheet {
  const canExclude = useIsHr() && !challenge.isFinal;
  const { open, render } = useSheetTarget<IndividualStanding>();
  return {
    selectStanding: open,
    participantSheet: render((standing, sheet) => (
      <MemberActionsSheet {...sheet} member={standing}>
        {canExclude && (
          <ExcludeAction standing={standing} onExcluded={sheet.onClose} />
        )}
      </MemberActionsSheet>
    )),
  };
}
