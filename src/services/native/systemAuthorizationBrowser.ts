import { Linking } from 'react-native';
import type { AuthorizationBrowser } from '../AuthorizationBrowser';

let hasReportedInitialUrl = false;

export const systemAuthorizationBrowser: AuthorizationBrowser = {
  async open(authorizationUrl) {
    await Linking.openURL(authorizationUrl);
  },

  onRedirect(listener) {
    // The system can terminate the app while the consent page is open; the
    // redirect then launches it. Its code is single-use, so report it once.
    if (!hasReportedInitialUrl) {
      hasReportedInitialUrl = true;
      void Linking.getInitialURL().then(url => url && listener(url));
    }
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
