import crown from '@iconify-icons/fluent-emoji-flat/crown';
import megaphone from '@iconify-icons/fluent-emoji-flat/megaphone';
import triangularFlag from '@iconify-icons/fluent-emoji-flat/triangular-flag';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FeedItem } from '../../../api/feed';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import {
  IllustrationTile,
  type IllustrationSource,
} from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { useMembership } from '../../../hooks/me';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/challengeText';
import { formatMoment } from '../../../i18n/formatters';
import { getToday } from '../../../lib/dates';
import { formatDate, formatPercent } from '../../../lib/format';
import { CheerBar, ReceivedCheers } from './CheerBar';

const PICTURE_SIZE = 44;

interface Headline {
  picture: ReactElement;
  title: string;
  detail?: string;
}

function renderTile(source: IllustrationSource): ReactElement {
  return <IllustrationTile source={source} size={PICTURE_SIZE} isRound />;
}

function getHeadline(content: FeedItem['content'], isOwn: boolean): Headline {
  const t = i18n.getFixedT(null, 'community', 'feed');
  switch (content.type) {
    case 'goalMet':
      return {
        picture: <Avatar name={content.avatar} size={PICTURE_SIZE} />,
        title: isOwn ? t('ownGoalMet') : t('goalMet', { alias: content.alias }),
        detail: content.teamName,
      };
    case 'milestone':
      return content.percent === 100
        ? { picture: renderTile(trophy), title: t('sharedGoalMet') }
        : {
            picture: renderTile(triangularFlag),
            title: t('milestone', {
              percent: formatPercent(content.percent, 0),
            }),
          };
    case 'leadChange':
      return {
        picture: renderTile(crown),
        title: t('leadChange', { teamName: content.teamName }),
        detail: t('teamStandings'),
      };
    case 'memberLeadChange':
      return {
        picture: <Avatar name={content.avatar} size={PICTURE_SIZE} />,
        title: isOwn
          ? t('ownLeadChange')
          : t('memberLeadChange', { alias: content.alias }),
      };
    case 'announcement':
      return {
        picture: renderTile(megaphone),
        title: t(content.authorRole === 'hr' ? 'fromHr' : 'fromLeader'),
        detail: content.teamName
          ? t('toTeam', { teamName: content.teamName })
          : undefined,
      };
  }
}

interface FeedCardProps {
  challengeId: string;
  item: FeedItem;
  onDelete: () => void;
  onReport: () => void;
}

export function FeedCard({
  challengeId,
  item,
  onDelete,
  onReport,
}: FeedCardProps): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'feed' });
  const { member } = useMembership();
  const { content } = item;
  const announcement = content.type === 'announcement' ? content : null;
  const isOwn = 'memberId' in content && content.memberId === member.id;
  const { picture, title, detail } = getHeadline(content, isOwn);
  const date =
    item.date === getToday()
      ? t('today')
      : formatDate(item.date, 'shortWithWeekday');

  function renderFooter(): ReactElement {
    if (announcement?.scheduledAt) {
      const label = t('scheduled', {
        moment: formatMoment(announcement.scheduledAt),
      });
      return (
        <Badge
          label={label}
          tone="warning"
          icon={Clock}
          className="self-start"
        />
      );
    }
    return isOwn ? (
      <ReceivedCheers counts={item.cheers.counts} />
    ) : (
      <CheerBar challengeId={challengeId} item={item} />
    );
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {picture}
        <View className="flex-1">
          <Text weight="medium" role="heading">
            {title}
          </Text>
          <Text variant="caption">{joinDetails(detail, date)}</Text>
        </View>
        {announcement && (
          <View className="-mr-2">
            <IconButton
              variant="plain"
              color="textMuted"
              {...(announcement.canDelete
                ? { icon: Trash, label: t('delete'), onPress: onDelete }
                : { icon: Flag, label: t('report'), onPress: onReport })}
            />
          </View>
        )}
      </View>
      {announcement && <Text>{announcement.text}</Text>}
      {renderFooter()}
    </Card>
  );
}
