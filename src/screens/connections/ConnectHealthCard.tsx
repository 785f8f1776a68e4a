import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KindTile } from '../../components/Illustration';
import { Row, RowGroup } from '../../components/Row';
import { useConnectedProviderCount } from '../../hooks/connections';

/** Suggests connecting the health store, until a provider is connected. */
export function ConnectHealthCard(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  if (useConnectedProviderCount() > 0) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        leading={<KindTile kind="steps" />}
        title={t('connectCard.title')}
        subtitle={t('connectCard.subtitle')}
        onPress={() => navigation.navigate('Connections')}
      />
    </RowGroup>
  );
}
