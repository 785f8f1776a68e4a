import personBiking from '@iconify-icons/fluent-emoji-flat/person-biking';
import redHeart from '@iconify-icons/fluent-emoji-flat/red-heart';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IllustrationTile } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../components/tones';
import { useProviderName } from '../../../hooks/connections';
import type { Provider } from '../../../store/connectionsSlice';
import { KIND_STYLES } from '../../../themes/challengeKinds';

const STATUS_TONES = {
  connected: 'success',
  awaitingData: 'primary',
  denied: 'warning',
  error: 'danger',
  disconnected: 'neutral',
  otherPhone: 'neutral',
  updateRequired: 'warning',
  unavailable: 'neutral',
} satisfies Record<string, Tone>;

const PROVIDER_TILES = {
  healthStore: { source: redHeart, color: KIND_STYLES.quiz.color },
  strava: { source: personBiking, color: KIND_STYLES.running.color },
};

export type ProviderStatus = keyof typeof STATUS_TONES;

interface ProviderCardProps {
  provider: Provider;
  status: ProviderStatus;
  description: string;
  children: ReactNode;
}

export function ProviderCard({
  provider,
  status,
  description,
  children,
}: ProviderCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const getProviderName = useProviderName();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IllustrationTile {...PROVIDER_TILES[provider]} size={52} />
        <View className="flex-1 items-start gap-1">
          <Text variant="subheading" role="heading">
            {getProviderName(provider)}
          </Text>
          <Badge
            label={t(`connections.status.${status}`)}
            tone={STATUS_TONES[status]}
          />
        </View>
      </View>
      <Text variant="caption">{description}</Text>
      {children}
    </Card>
  );
}
