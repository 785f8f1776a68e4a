import { useNavigation } from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { StaleDataNotice } from '../../components/QueryState';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMeQuery } from '../../hooks/me';
import { useIsHr } from '../../hooks/roles';
import { useServices } from '../../hooks/runtime';
import { useAppSelector } from '../../hooks/store';
import { SignOutRow } from '../account/components/SignOutRow';
import { ConnectionsRow } from '../connections/ConnectionsRow';
import { NotificationsRow } from '../notifications/NotificationsRow';
import { IdentityCard } from './components/IdentityCard';
import { OrganizationRow } from './components/OrganizationRow';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'account']);
  const navigation = useNavigation();
  const meQuery = useMeQuery();
  const isHr = useIsHr();
  const colorMode = useAppSelector(state => state.preferences.colorMode);
  const { appVersion } = useServices().config;
  return (
    <Screen
      onRefresh={meQuery.refetch}
      header={
        <LargeHeader
          title={t('title')}
          actions={
            <IconButton
              icon={Pencil}
              label={t('edit')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          }
        />
      }
    >
      <StaleDataNotice query={meQuery} />
      <IdentityCard />
      <RowGroup>
        <ConnectionsRow />
        <NotificationsRow />
        <Row
          icon={Palette}
          title={t('appearance.title')}
          value={t(`appearance.modes.${colorMode}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
        <Row
          icon={ShieldCheck}
          title={t('account:title')}
          onPress={() => navigation.navigate('Account')}
        />
      </RowGroup>
      <RowGroup>
        {isHr && <OrganizationRow />}
        <SignOutRow />
      </RowGroup>
      <Text variant="footnote" color="text" className="text-center">
        {t('version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
