import rocket from '@iconify-icons/fluent-emoji-flat/rocket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../hooks/runtime';
import { MessageScreen } from './MessageScreen';

export function UpdateRequiredScreen(): ReactElement {
  const { t } = useTranslation('errors');
  const { apiUrl } = useServices().config;
  return (
    <MessageScreen>
      <EmptyState
        illustration={rocket}
        title={t('update.title')}
        message={t('update.message')}
        action={{
          label: t('update.action'),
          // The server's front page has the links to the stores.
          onPress: () => Linking.openURL(apiUrl),
        }}
      />
    </MessageScreen>
  );
}
