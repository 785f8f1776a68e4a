import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-done';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../api/ApiError';
import { getErrorMessage } from '../api/errorMessages';
import { Button } from '../components/Button';
import { IllustrationTile } from '../components/Illustration';
import { Sheet } from '../components/Sheet';
import { runAfterSheetCloses } from '../components/sheetDismissal';
import { Text } from '../components/Text';
import { showToast } from '../components/Toast';
import { useJoinChallengeMutation } from './challenges';
import { useMembership } from './me';
import { useSyncActivity } from './accountSync';
import { useConsentGate } from './useConsentGate';

interface JoinFlow {
  joinChallenge: (challengeId: string) => void;
  /** The challenge whose join request is in flight. */
  joiningId: string | undefined;
  joinSheets: ReactElement;
}

/** Joining a challenge: the plan check, consent, the request and a first sync. */
export function useJoinFlow(): JoinFlow {
  const { t } = useTranslation(['challenge', 'plan']);
  const navigation = useNavigation();
  const { member, organization } = useMembership();
  const { requireConsent, consentSheet } = useConsentGate();
  const syncActivity = useSyncActivity();
  const join = useJoinChallengeMutation();
  const [isBlocked, setIsBlocked] = useState(false);
  const closeSheet = (): void => setIsBlocked(false);
  const canRenew = member.role === 'hr';

  const openPlan = (): void => {
    closeSheet();
    runAfterSheetCloses(() => navigation.navigate('Organization'));
  };

  const sendJoin = async (challengeId: string): Promise<void> => {
    try {
      const { title } = await join.mutateAsync(challengeId);
      showToast(t('join.joined', { title }));
      void syncActivity();
    } catch (error) {
      if (hasCode(error, 'planExpired')) {
        setIsBlocked(true);
      } else {
        showToast(getErrorMessage(error), 'error');
      }
    }
  };

  return {
    joinChallenge: challengeId =>
      organization.planStatus === 'expired'
        ? setIsBlocked(true)
        : requireConsent(() => sendJoin(challengeId)),
    joiningId: join.isPending ? join.variables : undefined,
    joinSheets: (
      <>
        {consentSheet}
        <Sheet
          isOpen={isBlocked}
          onClose={closeSheet}
          title={t(canRenew ? 'join.renewAsHr' : 'join.renew')}
          leading={<IllustrationTile source={hourglass} />}
          footer={
            canRenew ? (
              <Button label={t('plan:renew')} onPress={openPlan} />
            ) : (
              <Button label={t('join.dismiss')} onPress={closeSheet} />
            )
          }
        >
          <Text color="textMuted">
            {t('join.planEnded', { organization: organization.name })}
          </Text>
        </Sheet>
      </>
    ),
  };
}
