import dayjs from 'dayjs';
import { z } from 'zod';
import type { NewAnnouncement } from '../../api/feed';
import { i18n } from '../../i18n';
import { addIssue, createTextSchema } from '../../i18n/schemas';
import { addDays, getToday, type IsoDate } from '../../lib/dates';

const DEFAULT_HOUR = 9;

export function getLocalTime(date: IsoDate, hour: number): dayjs.Dayjs {
  return dayjs(date).hour(hour);
}

export const announcementSchema = z
  .object({
    text: createTextSchema({ min: 1, max: 500 }),
    timing: z.enum(['now', 'later']),
    date: z.string(),
    hour: z.number(),
  })
  .superRefine(({ timing, date, hour }, context) => {
    const isPast =
      timing === 'later' && getLocalTime(date, hour).isBefore(dayjs());
    addIssue(
      context,
      ['hour'],
      isPast ? i18n.t('community:announcement.pastTime') : undefined,
    );
  })
  .transform(({ text, timing, date, hour }): NewAnnouncement => ({
    text,
    publishAt:
      timing === 'later' ? getLocalTime(date, hour).toISOString() : undefined,
  }));

export function getDefaultValues(): z.input<typeof announcementSchema> {
  return {
    text: '',
    timing: 'now',
    date: addDays(getToday(), 1),
    hour: DEFAULT_HOUR,
  };
}
