import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { runAfterSheetCloses } from '../../components/sheetDismissal';
import { useMembership } from '../../hooks/me';
import { TeammateCheers } from './components/TeammateCheers';
import { ReportSheet } from './ReportSheet';

interface MemberActionsSheetProps extends SheetControlProps {
  member: {
    memberId: string;
    alias: string;
    avatar: Schema<'Avatar'>;
    teamName: string;
  };
  /** Further rows, below the report action. */
  children?: ReactNode;
}

/** The actions on another member: cheer a teammate, or report an alias. */
export function MemberActionsSheet({
  member,
  children,
  ...sheet
}: MemberActionsSheetProps): ReactElement {
  const { t } = useTranslation('community');
  const { member: currentMember } = useMembership();
  const [isReporting, setIsReporting] = useState(false);

  function openReport(): void {
    sheet.onClose();
    runAfterSheetCloses(() => setIsReporting(true));
  }

  return (
    <>
      <Sheet
        {...sheet}
        title={member.alias}
        subtitle={member.teamName}
        leading={<Avatar name={member.avatar} size={48} />}
      >
        {member.teamName === currentMember.teamName && (
          <TeammateCheers
            memberId={member.memberId}
            alias={member.alias}
            onSent={sheet.onClose}
          />
        )}
        <View>
          <Row
            icon={Flag}
            title={t('member.report')}
            trailing={null}
            onPress={openReport}
          />
          {children}
        </View>
      </Sheet>
      <ReportSheet
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
        subject={{ kind: 'alias', targetId: member.memberId }}
      />
    </>
  );
}
