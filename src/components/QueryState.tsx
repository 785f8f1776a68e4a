import cloudWithRain from '@iconify-icons/fluent-emoji-flat/cloud-with-rain';
import satelliteAntenna from '@iconify-icons/fluent-emoji-flat/satellite-antenna';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/errorMessages';
import { formatMoment } from '../i18n/formatters';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { SkeletonCards } from './Skeleton';
import { useAnnouncement } from './useAnnouncement';
import { useIsOnline } from '../hooks/connectivity';

/** The part of a query's or infinite query's result that decides which state is drawn. */
export interface QueryStatus<Data = unknown> extends Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'error'
> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation('components');
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <EmptyState
      illustration={cloudWithRain}
      title={t('error.title')}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton?: ReactElement;
}

/** What a query without data shows: offline, its error, or a skeleton. */
export function QueryFallback({
  query,
  skeleton = <SkeletonCards />,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation('components');
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        illustration={satelliteAntenna}
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}

export function useIsStale(query: QueryStatus): boolean {
  const isOnline = useIsOnline();
  return (
    query.data !== undefined &&
    query.dataUpdatedAt > 0 &&
    (!isOnline || query.error !== null)
  );
}

/** Gives the time of cached data while the phone is offline or the last refetch failed. */
export function StaleDataNotice({
  query,
  detail,
}: {
  query: QueryStatus;
  detail?: string;
}): ReactElement | null {
  const { t } = useTranslation('components');
  const isOnline = useIsOnline();
  const isStale = useIsStale(query);
  if (!isStale) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      message={t(isOnline ? 'offline.stale' : 'offline.cached', {
        moment: formatMoment(query.dataUpdatedAt),
      })}
      detail={detail}
      action={
        isOnline ? { label: t('retry'), onPress: query.refetch } : undefined
      }
    />
  );
}

interface QueryStateProps<Data> {
  query: QueryStatus<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error and offline states, and `children` once it has data. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: QueryStateProps<Data>): ReactElement {
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <StaleDataNotice query={query} />
      {children(query.data)}
    </>
  );
}
