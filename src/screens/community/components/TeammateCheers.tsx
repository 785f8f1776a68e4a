import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getErrorMessage } from '../../../api/errorMessages';
import type { Reaction } from '../../../api/feed';
import { Illustration } from '../../../components/Illustration';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { useCheerTeammateMutation } from '../../../hooks/feed';
import { REACTION_ILLUSTRATIONS, REACTIONS } from '../../../themes/reactions';

interface TeammateCheersProps {
  memberId: string;
  alias: string;
  onSent: () => void;
}

export function TeammateCheers({
  memberId,
  alias,
  onSent,
}: TeammateCheersProps): ReactElement {
  const { t } = useTranslation('community');
  const cheer = useCheerTeammateMutation(memberId);

  function sendCheer(reaction: Reaction): void {
    cheer.mutate(reaction, {
      onSuccess: () => {
        onSent();
        showToast(t('member.cheerSent', { alias }));
      },
    });
  }

  return (
    <View className="gap-2">
      <Text weight="medium" role="heading">
        {t('member.cheerTitle')}
      </Text>
      <View className="flex-row gap-1.5">
        {REACTIONS.map(reaction => (
          <Pressable
            key={reaction}
            role="button"
            aria-label={t('feed.cheer', {
              reaction: t(`reaction.${reaction}`),
            })}
            disabled={cheer.isPending || cheer.isSuccess}
            onPress={() => sendCheer(reaction)}
            className="h-16 flex-1 items-center justify-center rounded-button bg-field active:opacity-70"
          >
            <Illustration source={REACTION_ILLUSTRATIONS[reaction]} size={32} />
          </Pressable>
        ))}
      </View>
      {cheer.error && (
        <Notice tone="danger" message={getErrorMessage(cheer.error)} />
      )}
    </View>
  );
}
