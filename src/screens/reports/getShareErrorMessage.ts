import { i18n } from '../../i18n';
import { DownloadError } from '../../services/FileSharing';

export function getShareErrorMessage(error: unknown): string {
  const isExpired = error instanceof DownloadError && error.status === 404;
  return i18n.t(isExpired ? 'reports:expired' : 'reports:downloadFailed');
}
