import type { ReactElement } from 'react';
import { useAppSelector } from '../hooks/store';
import { UpdateRequiredScreen } from '../screens/system/UpdateRequiredScreen';
import { AccountGate } from './AccountGate';
import { RootNavigation } from './RootNavigation';
import { StoredDataGate } from './StoredDataGate';

export function AppNavigator(): ReactElement {
  const { accountId, isUpdateRequired } = useAppSelector(
    state => state.session,
  );

  if (isUpdateRequired) {
    return <UpdateRequiredScreen />;
  }
  if (accountId === null) {
    return <RootNavigation />;
  }
  return (
    <StoredDataGate key={accountId}>
      <AccountGate>
        <RootNavigation />
      </AccountGate>
    </StoredDataGate>
  );
}
