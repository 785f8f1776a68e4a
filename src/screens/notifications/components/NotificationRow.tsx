import alarmClock from '@iconify-icons/fluent-emoji-flat/alarm-clock';
import chequeredFlag from '@iconify-icons/fluent-emoji-flat/chequered-flag';
import clappingHands from '@iconify-icons/fluent-emoji-flat/clapping-hands';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import label from '@iconify-icons/fluent-emoji-flat/label';
import wrappedGift from '@iconify-icons/fluent-emoji-flat/wrapped-gift';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Notification } from '../../../api/notifications';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import {
  Illustration,
  IllustrationTile,
} from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { REACTION_ILLUSTRATIONS } from '../../../themes/reactions';

const PICTURE_SIZE = 44;
const ROW_CLASSES = 'flex-row items-start gap-3 py-2.5';

const KIND_ILLUSTRATIONS = {
  startsTomorrow: alarmClock,
  threeDaysLeft: hourglass,
  cheer: clappingHands,
  prizeWon: wrappedGift,
  resultsFinal: chequeredFlag,
  aliasReset: label,
};

function NotificationPicture({ kind, cheer }: Notification): ReactElement {
  if (!cheer) {
    return (
      <IllustrationTile
        source={KIND_ILLUSTRATIONS[kind]}
        size={PICTURE_SIZE}
        isRound
      />
    );
  }
  return (
    <View>
      <Avatar name={cheer.senderAvatar} size={PICTURE_SIZE} />
      <View className="absolute -bottom-1 -right-1 rounded-full bg-surface p-0.5">
        <Illustration
          source={REACTION_ILLUSTRATIONS[cheer.reaction]}
          size={18}
        />
      </View>
    </View>
  );
}

/** Returns the action that opens what `notification` is about, if there is any. */
function useOpenAction({
  kind,
  challengeId,
}: Notification): (() => void) | null {
  const navigation = useNavigation();
  if (kind === 'aliasReset') {
    return () => navigation.navigate('EditProfile');
  }
  if (challengeId === null) {
    return null;
  }
  return kind === 'prizeWon' || kind === 'resultsFinal'
    ? () => navigation.navigate('Results', { challengeId })
    : () => navigation.navigate('ChallengeDetail', { challengeId });
}

interface NotificationRowProps {
  notification: Notification;
  ageText: string;
}

export function NotificationRow({
  notification,
  ageText,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation(['notifications', 'community']);
  const openSubject = useOpenAction(notification);
  const { kind, challengeTitle, cheer, isRead } = notification;
  const values = {
    challengeTitle,
    alias: cheer?.senderAlias,
    reaction: cheer && t(`community:reaction.${cheer.reaction}`),
  };

  const content = (
    <>
      <NotificationPicture {...notification} />
      <View className="flex-1 gap-0.5">
        <Text weight="medium">{t(`kind.${kind}.title`, values)}</Text>
        <Text variant="caption">
          {cheer && challengeTitle
            ? t('kind.cheer.bodyInChallenge', values)
            : t(`kind.${kind}.body`, values)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
          {!isRead && <Badge label={t('inbox.unread')} />}
          <Text variant="footnote">{ageText}</Text>
        </View>
      </View>
    </>
  );
  return openSubject ? (
    <Pressable
      role="button"
      onPress={openSubject}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible className={ROW_CLASSES}>
      {content}
    </View>
  );
}
