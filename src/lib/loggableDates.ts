import { listDates, type IsoDate } from './dates';

interface LoggableChallenge {
  startDate: IsoDate;
  endDate: IsoDate;
  isFinal: boolean;
  participation: {
    joinedSpans: { from: IsoDate; to: IsoDate | null }[];
  } | null;
}

/** The dates, up to `today`, on which a manual entry counts, in ascending order. */
export function listLoggableDates(
  challenge: LoggableChallenge,
  today: IsoDate,
): IsoDate[] {
  const spans = challenge.isFinal
    ? []
    : (challenge.participation?.joinedSpans ?? []);
  return listDates(challenge.startDate, challenge.endDate).filter(
    date =>
      date <= today &&
      spans.some(({ from, to }) => date >= from && (to === null || date <= to)),
  );
}
