import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/errorMessages';
import { showToast } from '../components/Toast';
import { useConnectStravaMutation } from '../hooks/connections';
import { useServices } from '../hooks/runtime';
import { parseStravaRedirect } from '../lib/stravaRedirect';

/** Completes a Strava connection. The redirect can arrive on any screen. */
export function useStravaRedirect(): void {
  const { t } = useTranslation('sync');
  const { authorizationBrowser } = useServices();
  const connectStrava = useConnectStravaMutation();

  const handleUrl = useEffectEvent((url: string) => {
    const redirect = parseStravaRedirect(url);
    if (redirect?.authorization) {
      connectStrava.mutate(redirect.authorization, {
        onSuccess: () => showToast(t('connections.strava.connected')),
        onError: error => showToast(getErrorMessage(error), 'error'),
      });
    } else if (redirect) {
      showToast(t('connections.strava.cancelled'), 'info');
    }
  });

  useEffect(
    () => authorizationBrowser.onRedirect(url => handleUrl(url)),
    [authorizationBrowser],
  );
}
