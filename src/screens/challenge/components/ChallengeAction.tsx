import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../api/challenges';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useJoinFlow } from '../../../hooks/useJoinFlow';
import { describeTiming } from '../../../i18n/challengeText';
import { getToday } from '../../../lib/dates';
import { listLoggableDates } from '../../../lib/loggableDates';
import { LogEntrySheet } from './LogEntrySheet';

type MainAction = 'edit' | 'join' | 'awaitStart' | 'quiz' | 'log';

/** The caller's next action in `challenge`, if any. */
export function getMainAction(challenge: Challenge): MainAction | null {
  const { state, kind, participation, quizScore } = challenge;
  if (state === 'draft') {
    return 'edit';
  }
  if (!participation?.isJoined) {
    return state === 'ended' ? null : 'join';
  }
  if (kind === 'quiz') {
    if (state === 'scheduled') {
      return 'awaitStart';
    }
    return state === 'ended' && quizScore === null ? null : 'quiz';
  }
  if (listLoggableDates(challenge, getToday()).length > 0) {
    return 'log';
  }
  return state === 'ended' ? null : 'awaitStart';
}

export function ChallengeAction({
  challenge,
  action,
}: {
  challenge: Challenge;
  action: MainAction;
}): ReactElement {
  const { t } = useTranslation('challenge');
  const navigation = useNavigation();
  switch (action) {
    case 'edit':
      return (
        <Button
          icon={Pencil}
          label={t('action.editDraft')}
          onPress={() =>
            navigation.navigate('ChallengeEditor', {
              challengeId: challenge.id,
            })
          }
        />
      );
    case 'join':
      return <JoinButton challenge={challenge} />;
    case 'awaitStart':
      return (
        <Notice
          tone="success"
          icon={Check}
          message={t('action.waiting', {
            timing: describeTiming({ ...challenge, state: 'scheduled' }),
          })}
        />
      );
    case 'quiz':
      return <QuizButtons challenge={challenge} />;
    case 'log':
      return <LogButton challenge={challenge} />;
  }
}

function JoinButton({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('challenge');
  const { joinChallenge, joiningId, joinSheets } = useJoinFlow();
  return (
    <>
      <Button
        label={t(challenge.participation ? 'action.rejoin' : 'action.join')}
        isLoading={joiningId !== undefined}
        onPress={() => joinChallenge(challenge.id)}
      />
      {joinSheets}
    </>
  );
}

function QuizButtons({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('challenge');
  const navigation = useNavigation();
  const openQuiz = (): void =>
    navigation.navigate('Quiz', { challengeId: challenge.id });
  if (challenge.quizScore === null) {
    return <Button label={t('action.takeQuiz')} onPress={openQuiz} />;
  }
  return (
    <>
      <Button label={t('action.seeScore')} onPress={openQuiz} />
      {challenge.state === 'active' && (
        <Button
          isDisabled
          icon={Check}
          label={t('action.quizTaken')}
          onPress={openQuiz}
        />
      )}
    </>
  );
}

function LogButton({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('challenge');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon={Plus}
        label={t('action.log')}
        onPress={() => setIsOpen(true)}
      />
      <LogEntrySheet
        challenge={challenge}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
