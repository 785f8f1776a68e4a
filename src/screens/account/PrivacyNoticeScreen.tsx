import door from '@iconify-icons/fluent-emoji-flat/door';
import eyes from '@iconify-icons/fluent-emoji-flat/eyes';
import fox from '@iconify-icons/fluent-emoji-flat/fox';
import mobilePhone from '@iconify-icons/fluent-emoji-flat/mobile-phone';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import wrappedGift from '@iconify-icons/fluent-emoji-flat/wrapped-gift';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { IllustrationTile } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/runtime';

const SECTIONS = [
  { name: 'alias', illustration: fox },
  { name: 'visibility', illustration: eyes },
  { name: 'uploads', illustration: mobilePhone },
  { name: 'removal', illustration: door },
  { name: 'prizes', illustration: wrappedGift },
  { name: 'control', illustration: shield },
] as const;

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'notice' });
  const { apiUrl } = useServices().config;
  return (
    <Screen header={<Header title={t('title')} />}>
      {SECTIONS.map(({ name, illustration }) => (
        <Card key={name}>
          <View className="flex-row items-center gap-3">
            <IllustrationTile source={illustration} size={40} />
            <Text variant="subheading" role="heading" className="flex-1">
              {t(`${name}.title`)}
            </Text>
          </View>
          <Text color="textMuted">{t(`${name}.body`)}</Text>
        </Card>
      ))}
      <Button
        label={t('fullText')}
        variant="outline"
        icon={ExternalLink}
        onPress={() => Linking.openURL(`${apiUrl}/privacy`)}
      />
    </Screen>
  );
}
