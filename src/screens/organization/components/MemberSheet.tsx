import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errorMessages';
import type { Member } from '../../../api/members';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { SelectField } from '../../../components/Select';
import { Sheet, type SheetControlProps } from '../../../components/Sheet';
import { showToast } from '../../../components/Toast';
import { runAfterSheetCloses } from '../../../components/sheetDismissal';
import { useMembership } from '../../../hooks/me';
import { useUpdateMemberMutation } from '../../../hooks/members';
import { useTeamOptions } from '../../../hooks/teams';
import { formatDate } from '../../../lib/format';
import { ROLES } from '../roles';

const ROLE_ICONS = { employee: User, leader: Megaphone, hr: ShieldCheck };

interface MemberSheetProps extends SheetControlProps {
  member: Member;
  onRemove: () => void;
}

export function MemberSheet({
  member,
  onRemove,
  ...sheetProps
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation('organization');
  const isCaller = useMembership().member.id === member.id;
  const teamOptions = useTeamOptions();
  const mutation = useUpdateMemberMutation();
  const [role, setRole] = useState(member.role);
  const [teamId, setTeamId] = useState(member.teamId);

  const saveChanges = (): void =>
    mutation.mutate(
      { id: member.id, role, teamId },
      {
        onSuccess: () => {
          sheetProps.onClose();
          showToast(t('members.saved', { alias: member.alias }));
        },
      },
    );

  const requestRemoval = (): void => {
    sheetProps.onClose();
    runAfterSheetCloses(onRemove);
  };

  return (
    <Sheet
      {...sheetProps}
      title={member.alias}
      subtitle={t('members.joined', {
        date: formatDate(member.joinedAt, 'medium'),
      })}
      leading={<Avatar name={member.avatar} size={52} />}
      footer={
        <>
          {mutation.error && (
            <Notice tone="danger" message={getErrorMessage(mutation.error)} />
          )}
          {isCaller && role !== 'hr' && !mutation.error && (
            <Notice tone="warning" message={t('members.selfDemotion')} />
          )}
          <Button
            label={t('members.save')}
            isDisabled={role === member.role && teamId === member.teamId}
            isLoading={mutation.isPending}
            onPress={saveChanges}
          />
          {!isCaller && (
            <Button
              label={t('members.remove')}
              variant="danger"
              onPress={requestRemoval}
            />
          )}
        </>
      }
    >
      <SelectField
        label={t('members.team')}
        options={teamOptions}
        value={teamId}
        placeholder={member.teamName}
        onChange={setTeamId}
      />
      <Field label={t('members.role')}>
        <ChoiceGroup
          label={t('members.role')}
          choices={ROLES.map(value => ({
            value,
            icon: ROLE_ICONS[value],
            title: t(`roles.${value}`),
            subtitle: t(`roleHints.${value}`),
          }))}
          value={role}
          onChange={setRole}
        />
      </Field>
    </Sheet>
  );
}
