import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Challenge } from '../../../api/challenges';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ChallengeHeading } from '../../../components/ChallengeHeading';
import { Text } from '../../../components/Text';
import {
  describeGoal,
  describeTiming,
  joinDetails,
} from '../../../i18n/challengeText';
import { toCountOptions } from '../../../i18n/countOptions';

export interface ChallengeCardProps {
  challenge: Challenge;
  isJoining: boolean;
  onJoin: () => void;
  onOpen: () => void;
}

export function ChallengeCard({
  challenge,
  isJoining,
  onJoin,
  onOpen,
}: ChallengeCardProps): ReactElement {
  const { t } = useTranslation('browse');
  const { title, kind, state, teamName, participantCount, participantAvatars } =
    challenge;
  const isJoined = challenge.participation?.isJoined ?? false;
  const subtitle = joinDetails(
    kind === 'quiz'
      ? t('questionCount', { count: challenge.questionCount })
      : describeGoal(challenge),
    describeTiming(challenge),
    teamName && t('teamOnly', { team: teamName }),
  );
  return (
    <View className="rounded-card bg-surface">
      {/* This button is rendered behind the content, so that Join is not nested inside it. */}
      <Pressable
        role="button"
        aria-label={joinDetails(title, subtitle)}
        onPress={onOpen}
        className="absolute inset-0 rounded-card active:bg-field"
      />
      <View aria-hidden pointerEvents="none" className="p-4">
        <ChallengeHeading kind={kind} title={title} subtitle={subtitle} />
      </View>
      {state !== 'draft' && (
        <View
          pointerEvents="box-none"
          className="-mt-2 min-h-14 flex-row items-center gap-2 px-4 pb-3"
        >
          <View
            pointerEvents="none"
            className="flex-1 flex-row flex-wrap items-center gap-x-2"
          >
            {participantAvatars.length > 0 && (
              <View className="flex-row">
                {participantAvatars.slice(0, 3).map((avatar, index) => (
                  <View
                    key={index}
                    className={clsx(
                      'rounded-full border-2 border-surface',
                      index > 0 && '-ml-2.5',
                    )}
                  >
                    <Avatar name={avatar} size={26} />
                  </View>
                ))}
              </View>
            )}
            <Text variant="caption" className="shrink">
              {t('participants', toCountOptions(participantCount))}
            </Text>
          </View>
          {isJoined && (
            <Badge tone="success" icon={Check} label={t('joined')} />
          )}
          {!isJoined && state !== 'ended' && (
            <Button
              size="small"
              className="min-w-20"
              label={t('join')}
              accessibilityLabel={t('joinNamed', { title })}
              isLoading={isJoining}
              onPress={onJoin}
            />
          )}
        </View>
      )}
    </View>
  );
}
