import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '../i18n/formatters';

const TICK_INTERVAL_MS = 30_000;

/** Returns a function that formats a past time ("2 min ago"), and keeps it current. */
export function useAgeText(): (timestamp: string | number) => string {
  const { t } = useTranslation('sync');
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setTickCount(count => count + 1),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return timestamp => {
    const minutes = dayjs().diff(timestamp, 'minute');
    if (minutes < 1) {
      return t('age.now');
    }
    if (minutes < 60) {
      return t('age.minutes', { count: minutes });
    }
    const hours = Math.floor(minutes / 60);
    return hours < 24
      ? t('age.hours', { count: hours })
      : formatMoment(timestamp);
  };
}
