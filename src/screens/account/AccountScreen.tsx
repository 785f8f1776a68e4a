import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useMe } from '../../hooks/me';
import { ExportRow } from './components/ExportRow';
import { HideMeRow } from './components/HideMeRow';
import { LeaveOrganizationRow } from './components/LeaveOrganizationRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { email, hasPassword, member } = useMe();
  return (
    <Screen header={<Header title={t('title')} />}>
      <SectionTitle title={t('sections.privacy')} />
      <RowGroup>
        {member && <HideMeRow />}
        <ExportRow />
        <Row
          icon={FileText}
          title={t('notice.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </RowGroup>
      <SectionTitle title={t('sections.signIn')} />
      <RowGroup>
        <Row
          icon={Mail}
          title={t('email.row')}
          subtitle={email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <Row
          icon={Lock}
          title={t(hasPassword ? 'password.change' : 'password.set')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      <RowGroup>
        {member && <LeaveOrganizationRow />}
        <Row
          icon={Trash}
          title={t('delete.row')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
