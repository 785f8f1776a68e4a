import compass from '@iconify-icons/fluent-emoji-flat/compass';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge, ChallengeStatus } from '../../api/challenges';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { LargeHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { ScreenFrame } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SelectChip } from '../../components/Select';
import { useChallengesQuery } from '../../hooks/challenges';
import { getPagedItems } from '../../hooks/pagedQuery';
import { useIsManager } from '../../hooks/roles';
import { useJoinFlow } from '../../hooks/useJoinFlow';
import { CHALLENGE_KINDS, type ChallengeKind } from '../../lib/challengeKinds';
import { KIND_STYLES } from '../../themes/challengeKinds';
import {
  ChallengeCard,
  type ChallengeCardProps,
} from './components/ChallengeCard';
import { FeaturedChallenge } from './components/FeaturedChallenge';

/** The next challenge to start, provided that others remain for the list below it. */
function findFeatured(challenges: Challenge[]): Challenge | undefined {
  const upcoming = challenges.filter(({ state }) => state === 'scheduled');
  return challenges.length > 1
    ? upcoming.sort((a, b) => a.startDate.localeCompare(b.startDate))[0]
    : undefined;
}

export function BrowseScreen(): ReactElement {
  const { t } = useTranslation(['browse', 'units']);
  const navigation = useNavigation();
  const isManager = useIsManager();
  const [kind, setKind] = useState<ChallengeKind>();
  const [status, setStatus] = useState<ChallengeStatus>('open');
  const query = useChallengesQuery({ status, kind });
  const { joinChallenge, joiningId, joinSheets } = useJoinFlow();

  const challenges = getPagedItems(query);
  const featured = findFeatured(challenges);
  const statuses: ChallengeStatus[] = isManager
    ? ['open', 'ended', 'draft']
    : ['open', 'ended'];
  const createChallenge = (): void => navigation.navigate('ChallengeTemplates');
  const getCardProps = (challenge: Challenge): ChallengeCardProps => ({
    challenge,
    isJoining: joiningId === challenge.id,
    onJoin: () => joinChallenge(challenge.id),
    onOpen: () =>
      navigation.navigate('ChallengeDetail', { challengeId: challenge.id }),
  });

  const emptyState = kind
    ? {
        message: t('empty.filtered'),
        action: {
          label: t('empty.showAll'),
          onPress: () => setKind(undefined),
        },
      }
    : {
        message: t(isManager ? 'empty.manager' : 'empty.member'),
        action: isManager
          ? { label: t('empty.create'), onPress: createChallenge }
          : undefined,
      };

  return (
    <ScreenFrame
      header={
        <LargeHeader
          title={t('title')}
          actions={
            isManager && (
              <IconButton
                icon={Plus}
                label={t('create')}
                onPress={createChallenge}
              />
            )
          }
        />
      }
    >
      <List
        query={query}
        items={challenges.filter(challenge => challenge !== featured)}
        getKey={challenge => challenge.id}
        renderItem={challenge => <ChallengeCard {...getCardProps(challenge)} />}
        empty={
          <EmptyState
            illustration={compass}
            title={t(`empty.${status}`)}
            {...emptyState}
          />
        }
        header={
          <>
            <ChipRow>
              <Chip
                label={t('allKinds')}
                isSelected={kind === undefined}
                onPress={() => setKind(undefined)}
              />
              {CHALLENGE_KINDS.map(option => (
                <Chip
                  key={option}
                  label={t(`units:kind.${option}`)}
                  illustration={KIND_STYLES[option].illustration}
                  isSelected={kind === option}
                  onPress={() => setKind(option)}
                />
              ))}
            </ChipRow>
            {featured && <FeaturedChallenge {...getCardProps(featured)} />}
            <SectionTitle
              title={t('section')}
              action={
                <SelectChip
                  label={t('statusFilter')}
                  options={statuses.map(value => ({
                    value,
                    label: t(`status.${value}`),
                  }))}
                  value={status}
                  onChange={setStatus}
                />
              }
            />
          </>
        }
      />
      {joinSheets}
    </ScreenFrame>
  );
}
