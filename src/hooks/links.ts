import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

/** Calls `listener` with the URL that launched the app and each later one. */
export function useIncomingUrl(listener: (url: string) => void): void {
  const handleUrl = useEffectEvent(listener);

  useEffect(() => {
    void Linking.getInitialURL().then(url => url && handleUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, []);
}
