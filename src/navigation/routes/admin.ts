import { useIsHr, useIsManager } from '../../hooks/roles';
import { ChallengeEditorScreen } from '../../screens/challengeEditor/ChallengeEditorScreen';
import { ChallengeTemplatesScreen } from '../../screens/challengeEditor/ChallengeTemplatesScreen';
import { BulkInvitationScreen } from '../../screens/invitations/BulkInvitationScreen';
import { SentInvitationsScreen } from '../../screens/invitations/SentInvitationsScreen';
import { InvitesScreen } from '../../screens/invites/InvitesScreen';
import { ModerationScreen } from '../../screens/moderation/ModerationScreen';
import { MembersScreen } from '../../screens/organization/MembersScreen';
import { OrganizationScreen } from '../../screens/organization/OrganizationScreen';
import { OrganizationSettingsScreen } from '../../screens/organization/OrganizationSettingsScreen';
import { RemovalsScreen } from '../../screens/organization/RemovalsScreen';
import { TeamsScreen } from '../../screens/organization/TeamsScreen';
import { PrizeClaimScreen } from '../../screens/prizes/PrizeClaimScreen';
import { PrizeDrawScreen } from '../../screens/prizes/PrizeDrawScreen';
import { ReportBuilderScreen } from '../../screens/reports/ReportBuilderScreen';
import { ReportHistoryScreen } from '../../screens/reports/ReportHistoryScreen';

/** Screens for team leaders and HR admins. Each closes when its role is lost. */
export const adminRoutes = {
  ChallengeEditor: { if: useIsManager, screen: ChallengeEditorScreen },
  ChallengeTemplates: { if: useIsManager, screen: ChallengeTemplatesScreen },
  BulkInvitation: { if: useIsHr, screen: BulkInvitationScreen },
  Invites: { if: useIsHr, screen: InvitesScreen },
  Members: { if: useIsHr, screen: MembersScreen },
  Moderation: { if: useIsHr, screen: ModerationScreen },
  Organization: { if: useIsHr, screen: OrganizationScreen },
  OrganizationSettings: { if: useIsHr, screen: OrganizationSettingsScreen },
  PrizeClaim: { if: useIsHr, screen: PrizeClaimScreen },
  PrizeDraw: { if: useIsHr, screen: PrizeDrawScreen },
  Removals: { if: useIsHr, screen: RemovalsScreen },
  ReportHistory: { if: useIsHr, screen: ReportHistoryScreen },
  Reports: { if: useIsHr, screen: ReportBuilderScreen },
  SentInvitations: { if: useIsHr, screen: SentInvitationsScreen },
  Teams: { if: useIsHr, screen: TeamsScreen },
};
