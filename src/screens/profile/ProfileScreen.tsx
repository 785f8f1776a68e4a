import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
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
import { useAchievementsQuery } from '../../hooks/achievements';
import { useMeQuery } from '../../hooks/me';
import { useIsHr } from '../../hooks/roles';
import { useServices } from '../../hooks/runtime';
import { useAppSelector } from '../../hooks/store';
import { SignOutRow } from '../account/components/SignOutRow';
import { ConnectionsRow } from '../connections/ConnectionsRow';
import { NotificationsRow } from '../notifications/NotificationsRow';
import { AchievementSummary } from './components/AchievementSummary';
import { IdentityCard } from './components/IdentityCard';
import { OrganizationRow } from './components/OrganizationRow';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'account']);
  const navigation = useNavigation();
  const meQuery = useMeQuery();
  const achievementsQuery = useAchievementsQuery();
  const isHr = useIsHr();
  const colorMode = useAppSelector(state => state.preferences.colorMode);
  const { appVersion } = useServices().config;
  return (
    <Screen
      onRefresh={() =>
        Promise.all([meQuery.refetch(), achievementsQuery.refetch()])
      }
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
      <IdentityCard>
        <AchievementSummary query={achievementsQuery} />
      </IdentityCard>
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
        <Row
          icon={Award}
          title={t('badges.title')}
          onPress={() => navigation.navigate('Badges')}
        />
        {isHr && <OrganizationRow />}
        <SignOutRow />
      </RowGroup>
      <Text variant="footnote" color="text" className="text-center">
        {t('version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
