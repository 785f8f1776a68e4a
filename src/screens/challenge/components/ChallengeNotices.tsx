import dayjs from 'dayjs';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../api/challenges';
import { Notice } from '../../../components/Notice';
import { formatMoment } from '../../../i18n/formatters';

export function ChallengeNotices({
  challenge,
}: {
  challenge: Challenge;
}): ReactElement {
  const { t } = useTranslation('challenge', { keyPrefix: 'notice' });
  const { state, kind, isFinal, finalAt, participation } = challenge;
  const acceptsLateEntries =
    state === 'ended' && !isFinal && kind !== 'quiz' && participation?.isJoined;
  // `finalAt` is often midnight, and "until 13 Jan, 0:00" reads as including 13 January.
  const lastMinute = dayjs(finalAt).subtract(1, 'minute');
  return (
    <>
      {state === 'draft' && <Notice message={t('draft')} />}
      {participation?.isJoined === false && (
        <Notice tone="surface" message={t('left')} />
      )}
      {participation?.exclusionReason ? (
        <Notice
          tone="warning"
          message={t('excluded', { reason: participation.exclusionReason })}
        />
      ) : null}
      {acceptsLateEntries && (
        <Notice
          icon={Clock}
          message={t('lateEntries', {
            moment: formatMoment(lastMinute.valueOf()),
          })}
        />
      )}
    </>
  );
}
