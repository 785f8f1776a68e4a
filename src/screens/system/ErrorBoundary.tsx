import adhesiveBandage from '@iconify-icons/fluent-emoji-flat/adhesive-bandage';
import { useQueryClient } from '@tanstack/react-query';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api/queryKeys';
import { EmptyState } from '../../components/EmptyState';
import { removeOrganizationQueries } from '../../hooks/me';
import { MessageScreen } from './MessageScreen';

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation('errors');
  const queryClient = useQueryClient();

  function restartApp(): void {
    // Cached data may have caused the error, and would cause it again.
    removeOrganizationQueries(queryClient);
    void queryClient.refetchQueries({ queryKey: queryKeys.me });
    onRestart();
  }

  return (
    <MessageScreen>
      <EmptyState
        illustration={adhesiveBandage}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: restartApp }}
      />
    </MessageScreen>
  );
}

/** Catches a rendering error, and offers to remount `children`. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
