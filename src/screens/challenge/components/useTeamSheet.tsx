import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamStanding } from '../../../api/leaderboards';
import { ActionSheet } from '../../../components/ActionSheet';
import type { SheetControlProps } from '../../../components/Sheet';
import { useSheetTarget } from '../../../components/useSheetTarget';
import { toCountOptions } from '../../../i18n/countOptions';
import { ReportSheet } from '../../community/ReportSheet';

function TeamActionsSheet({
  standing,
  ...sheet
}: SheetControlProps & { standing: TeamStanding }): ReactElement {
  const { t } = useTranslation('leaderboard');
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <ActionSheet
        {...sheet}
        title={standing.name}
        subtitle={t('memberCount', toCountOptions(standing.memberCount))}
        actions={[
          {
            label: t('reportTeam'),
            icon: Flag,
            onPress: () => setIsReporting(true),
          },
        ]}
      />
      <ReportSheet
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
        subject={{ kind: 'team', targetId: standing.teamId }}
      />
    </>
  );
}

interface TeamSheet {
  selectTeam: (standing: TeamStanding) => void;
  teamSheet: ReactElement | null;
}

/** The sheet that a team's leaderboard row opens. */
export function useTeamSheet(): TeamSheet {
  const { open, render } = useSheetTarget<TeamStanding>();
  return {
    selectTeam: open,
    teamSheet: render((standing, sheet) => (
      <TeamActionsSheet {...sheet} standing={standing} />
    )),
  };
}
