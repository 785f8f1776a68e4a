import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { useConnectedProviderCount } from '../../hooks/connections';

export function ConnectionsRow(): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'connections' });
  const navigation = useNavigation();
  const count = useConnectedProviderCount();
  return (
    <Row
      icon={Link}
      title={t('title')}
      value={t('connectedCount', { count })}
      onPress={() => navigation.navigate('Connections')}
    />
  );
}
