import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMembership, useUpdateMeMutation } from '../hooks/me';
import { useServices } from '../hooks/runtime';

/** Keeps the member's time zone, which decides their dates, equal to the phone's. */
export function useCurrentTimeZone(): void {
  const { locale } = useServices();
  const storedTimeZone = useMembership().member.timeZone;
  const { mutate } = useUpdateMeMutation();

  useEffect(() => {
    // A failed update is repeated when the app next comes to the foreground.
    function updateTimeZone(): void {
      const timeZone = locale.getTimeZone();
      if (timeZone !== storedTimeZone && focusManager.isFocused()) {
        mutate({ timeZone });
      }
    }
    updateTimeZone();
    return focusManager.subscribe(updateTimeZone);
  }, [locale, mutate, storedTimeZone]);
}
