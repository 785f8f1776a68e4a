import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import Network from 'lucide-react-native/icons/network';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { StaleDataNotice } from '../../components/QueryState';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useMembership } from '../../hooks/me';
import { useOverviewQuery } from '../../hooks/organizationAdmin';
import { formatNumber } from '../../lib/format';
import { PlanCard } from '../plan/PlanCard';
import { OverviewCard } from './components/OverviewCard';

export function OrganizationScreen(): ReactElement {
  const { t } = useTranslation([
    'organization',
    'invites',
    'moderation',
    'prizes',
    'reports',
    'templates',
  ]);
  const { navigate } = useNavigation();
  const query = useOverviewQuery();
  const isPlanExpired = useMembership().organization.planStatus === 'expired';
  const openReportCount = query.data?.openReportCount ?? 0;
  return (
    <Screen
      header={
        <Header
          title={t('title')}
          actions={
            <IconButton
              icon={Settings}
              label={t('settings.title')}
              onPress={() => navigate('OrganizationSettings')}
            />
          }
        />
      }
      footer={
        <Button
          label={t('invitePeople')}
          icon={UserPlus}
          variant={isPlanExpired ? 'outline' : 'primary'}
          onPress={() => navigate('Invites')}
        />
      }
      onRefresh={query.refetch}
    >
      <StaleDataNotice query={query} />
      <OverviewCard query={query} />
      <PlanCard />
      <SectionTitle title={t('sections.people')} />
      <RowGroup>
        <Row
          icon={Users}
          title={t('members.title')}
          onPress={() => navigate('Members', {})}
        />
        <Row
          icon={Network}
          title={t('teams.title')}
          onPress={() => navigate('Teams')}
        />
        <Row
          icon={Ticket}
          title={t('invites:title')}
          onPress={() => navigate('Invites')}
        />
        <Row
          icon={UserMinus}
          title={t('removals.title')}
          onPress={() => navigate('Removals')}
        />
      </RowGroup>
      <SectionTitle title={t('sections.programme')} />
      <RowGroup>
        <Row
          icon={Trophy}
          title={t('templates:screenTitle')}
          onPress={() => navigate('ChallengeTemplates')}
        />
        <Row
          icon={FileText}
          title={t('reports:title')}
          onPress={() => navigate('Reports')}
        />
        <Row
          icon={Gift}
          title={t('prizes:claim.title')}
          onPress={() => navigate('PrizeClaim')}
        />
        <Row
          icon={Flag}
          title={t('moderation:title')}
          badge={
            openReportCount > 0 ? (
              <Badge
                tone="warning"
                label={t('waitingCount', {
                  value: formatNumber(openReportCount),
                })}
              />
            ) : undefined
          }
          onPress={() => navigate('Moderation')}
        />
      </RowGroup>
    </Screen>
  );
}
