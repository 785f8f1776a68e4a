import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../api/members';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Row';
import { useMembership } from '../../../hooks/me';

export function MemberRow({
  member,
  onPress,
}: {
  member: Member;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('organization');
  const isCaller = useMembership().member.id === member.id;
  const { alias, avatar, role, teamName } = member;
  return (
    <Row
      title={isCaller ? t('members.self', { alias }) : alias}
      subtitle={teamName}
      leading={<Avatar name={avatar} size={44} />}
      badge={
        role === 'employee' ? undefined : (
          <Badge
            label={t(`roles.${role}`)}
            tone={role === 'hr' ? 'primary' : 'success'}
          />
        )
      }
      onPress={onPress}
    />
  );
}
