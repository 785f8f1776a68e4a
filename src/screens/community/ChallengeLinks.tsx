import megaphone from '@iconify-icons/fluent-emoji-flat/megaphone';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Challenge } from '../../api/challenges';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';

/** Links from a challenge to its results, the member's days and its feed. */
export function ChallengeLinks({
  challenge,
}: {
  challenge: Challenge;
}): ReactElement | null {
  const { t } = useTranslation(['community', 'sync']);
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { id: challengeId, isFinal, kind, participation, state } = challenge;
  if (state === 'draft') {
    return null;
  }

  const hasDays =
    participation !== null && kind !== 'quiz' && state !== 'scheduled';
  const links = [
    {
      isAvailable: isFinal,
      screen: 'Results',
      label: t('results.title'),
      illustration: trophy,
    },
    {
      isAvailable: hasDays,
      screen: 'MyDays',
      label: t('sync:days.title'),
      illustration: spiralCalendar,
    },
    {
      isAvailable: true,
      screen: 'Feed',
      label: t('feed.title'),
      illustration: megaphone,
    },
  ] as const;

  return (
    <View className="flex-row flex-wrap gap-2">
      {links
        .filter(link => link.isAvailable)
        .map(({ screen, label, illustration }) => (
          <Pressable
            key={screen}
            role="button"
            onPress={() => navigation.navigate(screen, { challengeId })}
            className={clsx(
              'min-h-13 grow flex-row items-center justify-center gap-2 rounded-button bg-surface px-2 py-2 active:opacity-70',
              isLargeText ? 'basis-full' : 'basis-[6.5rem]',
            )}
          >
            <Illustration source={illustration} size={22} />
            <Text variant="caption" weight="medium" color="text">
              {label}
            </Text>
          </Pressable>
        ))}
    </View>
  );
}
