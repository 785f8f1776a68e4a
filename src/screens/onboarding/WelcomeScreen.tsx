import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeHeader } from '../../components/Header';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useMe } from '../../hooks/me';
import { useAppSelector } from '../../hooks/store';
import { SignOutRow } from '../account/components/SignOutRow';
import { CreateOrganizationForm } from './components/CreateOrganizationForm';
import { InviteCodeForm } from './components/InviteCodeForm';

const MODES = ['join', 'create'] as const;

/** Lets an account without an organization join one or create one. */
export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'account']);
  const navigation = useNavigation();
  const { email } = useMe();
  const linkCode = useAppSelector(state => state.onboarding.inviteCode);
  const [mode, setMode] = useState<(typeof MODES)[number]>('join');
  return (
    <Screen header={<LargeHeader title={t('title')} overline={email} />}>
      <SegmentedControl
        label={t('modeLabel')}
        role="tab"
        options={MODES.map(value => ({ value, label: t(`${value}.mode`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'join' ? (
        <InviteCodeForm key={linkCode} initialCode={linkCode ?? ''} />
      ) : (
        <CreateOrganizationForm />
      )}
      <RowGroup>
        <Row
          icon={ShieldCheck}
          title={t('account:title')}
          onPress={() => navigation.navigate('Account')}
        />
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
