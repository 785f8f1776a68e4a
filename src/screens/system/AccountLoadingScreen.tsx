import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { QueryFallback, type QueryStatus } from '../../components/QueryState';
import { RowGroup } from '../../components/Row';
import { useTheme } from '../../themes/ThemeProvider';
import { SignOutRow } from '../account/components/SignOutRow';
import { MessageScreen } from './MessageScreen';

export function AccountLoadingScreen({
  query,
}: {
  query: QueryStatus;
}): ReactElement {
  const { t } = useTranslation('components');
  const { colors } = useTheme();
  return (
    <MessageScreen>
      <QueryFallback
        query={query}
        skeleton={
          <ActivityIndicator
            aria-label={t('loading')}
            size="large"
            color={colors.primary}
          />
        }
      />
      {query.error && (
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      )}
    </MessageScreen>
  );
}
