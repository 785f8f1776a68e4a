import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { IndividualStanding } from '../../../api/leaderboards';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { VerticalGradient } from '../../../components/VerticalGradient';
import { describeStanding } from '../../../i18n/formatters';
import type { Unit } from '../../../lib/challengeProgress';
import { formatNumber } from '../../../lib/format';
import { MEDAL_COLORS } from '../../../themes/palettes';

export const PODIUM_SIZE = 3;

/** Indexes into the standings, left to right. */
const COLUMN_ORDER = [1, 0, 2];
const BRONZE = { color: MEDAL_COLORS[2], pedestalHeight: 38, avatarSize: 44 };
/** Indexed by rank, so that tied members get the same height. */
const RANK_STYLES = [
  { color: MEDAL_COLORS[0], pedestalHeight: 64, avatarSize: 54 },
  { color: MEDAL_COLORS[1], pedestalHeight: 48, avatarSize: 44 },
  BRONZE,
];

interface PodiumProps {
  standings: IndividualStanding[];
  unit: Unit;
  ownParticipationId: string | undefined;
  onSelect: (standing: IndividualStanding) => void;
}

export function Podium({
  standings,
  unit,
  ownParticipationId,
  onSelect,
}: PodiumProps): ReactElement {
  return (
    <View className="flex-row items-end gap-2 py-1">
      {COLUMN_ORDER.flatMap(index => standings[index] ?? []).map(standing => (
        <PodiumColumn
          key={standing.participationId}
          standing={standing}
          unit={unit}
          isOwn={standing.participationId === ownParticipationId}
          onPress={() => onSelect(standing)}
        />
      ))}
    </View>
  );
}

interface PodiumColumnProps {
  standing: IndividualStanding;
  unit: Unit;
  isOwn: boolean;
  onPress: () => void;
}

function PodiumColumn({
  standing,
  unit,
  isOwn,
  onPress,
}: PodiumColumnProps): ReactElement {
  const { t } = useTranslation('leaderboard');
  const { rank, alias, avatar, total } = standing;
  const { color, pedestalHeight, avatarSize } = RANK_STYLES[rank - 1] ?? BRONZE;
  const name = isOwn ? t('you', { alias }) : alias;
  return (
    <Pressable
      role="button"
      aria-label={describeStanding(rank, name, total, unit)}
      disabled={isOwn}
      onPress={onPress}
      className="flex-1 items-center active:opacity-70"
    >
      <View
        className="mb-1 rounded-full border-2"
        style={{ borderColor: color }}
      >
        <Avatar name={avatar} size={avatarSize} />
      </View>
      <Text
        variant="compact"
        color={isOwn ? 'primary' : 'text'}
        numberOfLines={1}
        className="max-w-full text-center"
      >
        {isOwn ? t('podiumYou') : alias}
      </Text>
      <Text variant="micro">{formatNumber(total)}</Text>
      <View
        className="mt-1 items-center justify-center self-stretch overflow-hidden rounded-t-tile"
        style={{ height: pedestalHeight }}
      >
        <VerticalGradient color={color} opacities={[0.5, 0.1]} />
        <Text variant="label" weight="semibold">
          {formatNumber(rank)}
        </Text>
      </View>
    </Pressable>
  );
}
