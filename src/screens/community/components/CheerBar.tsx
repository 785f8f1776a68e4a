import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getErrorMessage } from '../../../api/errorMessages';
import type { CheerSummary, FeedItem } from '../../../api/feed';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { useCheerFeedItemMutation } from '../../../hooks/feed';
import { formatNumber } from '../../../lib/format';
import { REACTION_ILLUSTRATIONS, REACTIONS } from '../../../themes/reactions';

const PILL_CLASSES =
  'flex-row items-center justify-center gap-1 rounded-full px-2';

/** The reactions to a feed item as buttons. The member has at most one. */
export function CheerBar({
  challengeId,
  item,
}: {
  challengeId: string;
  item: FeedItem;
}): ReactElement {
  const { t } = useTranslation('community');
  const cheer = useCheerFeedItemMutation(challengeId, item.id);
  const ownReaction = cheer.isPending
    ? cheer.variables
    : item.cheers.ownReaction;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {REACTIONS.map(reaction => {
        const count =
          item.cheers.counts.find(entry => entry.reaction === reaction)
            ?.count ?? 0;
        const isOwn = reaction === ownReaction;
        return (
          <Pressable
            key={reaction}
            role="radio"
            aria-checked={isOwn}
            aria-label={t(count > 0 ? 'feed.cheerWithCount' : 'feed.cheer', {
              reaction: t(`reaction.${reaction}`),
              count,
            })}
            onPress={() =>
              cheer.mutate(reaction, {
                onError: error => showToast(getErrorMessage(error), 'error'),
              })
            }
            className={clsx(
              PILL_CLASSES,
              'min-h-11 min-w-11 grow border-[1.5px] active:opacity-70',
              isOwn
                ? 'border-primary bg-primarySoft'
                : 'border-transparent bg-field',
            )}
          >
            <Illustration source={REACTION_ILLUSTRATIONS[reaction]} size={20} />
            {count > 0 && (
              <Text variant="compact" color={isOwn ? 'primary' : 'text'}>
                {formatNumber(count)}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

/** The reactions to the member's own feed item, which they cannot add to. */
export function ReceivedCheers({
  counts,
}: Pick<CheerSummary, 'counts'>): ReactElement | null {
  const { t } = useTranslation('community');
  if (counts.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {counts.map(({ reaction, count }) => (
        <View
          key={reaction}
          accessible
          role="img"
          aria-label={t('feed.receivedCheers', {
            reaction: t(`reaction.${reaction}`),
            count,
          })}
          className={clsx(PILL_CLASSES, 'bg-field py-1.5')}
        >
          <Illustration source={REACTION_ILLUSTRATIONS[reaction]} size={20} />
          <Text variant="compact">{formatNumber(count)}</Text>
        </View>
      ))}
    </View>
  );
}
