import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../api/challenges';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { KindTile } from '../../../components/Illustration';
import { showToast } from '../../../components/Toast';
import { useLeaveChallengeMutation } from '../../../hooks/challenges';
import { useIsHr, useIsManager } from '../../../hooks/roles';
import { ReportSheet } from '../../community/ReportSheet';

export function ChallengeMenu({
  challenge,
}: {
  challenge: Challenge;
}): ReactElement {
  const { id: challengeId, title, state } = challenge;
  const { t } = useTranslation(['challenge', 'community']);
  const navigation = useNavigation();
  const isManager = useIsManager();
  const isHr = useIsHr();
  const leave = useLeaveChallengeMutation();
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'leave' | 'report' | null
  >(null);

  const closeSheet = (): void => {
    setOpenSheet(null);
    leave.reset();
  };
  const leaveChallenge = (): void =>
    leave.mutate(challengeId, {
      onSuccess: () => {
        setOpenSheet(null);
        showToast(t('leave.done', { title }));
      },
    });

  const actions = [
    {
      isAvailable: challenge.canEdit,
      label: t('menu.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('ChallengeEditor', { challengeId }),
    },
    {
      isAvailable: isManager,
      label: t('menu.duplicate'),
      icon: Copy,
      onPress: () =>
        navigation.navigate('ChallengeEditor', { duplicateOfId: challengeId }),
    },
    {
      isAvailable: isHr && state === 'ended',
      label: t('menu.draw'),
      icon: Gift,
      onPress: () => navigation.navigate('PrizeDraw', { challengeId }),
    },
    {
      isAvailable: isHr && state !== 'draft',
      label: t('menu.exclusions'),
      icon: UserX,
      onPress: () => navigation.navigate('Exclusions', { challengeId }),
    },
    {
      isAvailable: state !== 'draft' && !isHr,
      label: t('community:report.confirm'),
      icon: Flag,
      onPress: () => setOpenSheet('report'),
    },
    {
      isAvailable: challenge.participation?.isJoined && state !== 'ended',
      label: t('menu.leave'),
      icon: LogOut,
      isDestructive: true,
      onPress: () => setOpenSheet('leave'),
    },
  ].filter(action => action.isAvailable) satisfies SheetAction[];

  return (
    <>
      {actions.length > 0 && (
        <IconButton
          icon={Ellipsis}
          label={t('menu.open')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      <ActionSheet
        title={title}
        leading={<KindTile kind={challenge.kind} />}
        actions={actions}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
      />
      <ReportSheet
        subject={{ kind: 'challenge', targetId: challengeId }}
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        title={t('leave.title')}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        isOpen={openSheet === 'leave'}
        isLoading={leave.isPending}
        error={leave.error}
        onConfirm={leaveChallenge}
        onClose={closeSheet}
      />
    </>
  );
}
