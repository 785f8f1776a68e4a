import type { ResponseData } from '../../src/api/types';
import type { IsoDate } from '../../src/lib/dates';
import type { Challenges } from './challenges';
import type { Router } from './Router';

type Day = ResponseData<'get', '/challenges/{id}/days'>['items'][number];

/** The caller's entries, as the dates of each challenge. */
export class Entries {
  private readonly daysByChallenge = new Map<string, Day[]>();

  listDays(challengeId: string): Day[] {
    return this.daysByChallenge.get(challengeId) ?? [];
  }

  findDay(challengeId: string, date: IsoDate): Day | undefined {
    return this.listDays(challengeId).find(day => day.date === date);
  }

  setDay(challengeId: string, date: IsoDate, fields: Partial<Day>): void {
    const day: Day = {
      date,
      countedValue: 0,
      manualValue: null,
      syncedValue: null,
      isCapped: false,
      isOnTarget: null,
      entries: [],
      ...this.findDay(challengeId, date),
      ...fields,
    };
    const otherDays = this.listDays(challengeId).filter(
      other => other.date !== date,
    );
    this.daysByChallenge.set(
      challengeId,
      [...otherDays, day].sort((a, b) => a.date.localeCompare(b.date)),
    );
  }
}

export function registerEntryRoutes(
  router: Router,
  challenges: Challenges,
): Entries {
  const entries = new Entries();

  router.route('put', '/entries', ({ body }) => {
    const { challengeId, date, value } = body;
    const participation = challenges.find(challengeId).participation!;
    participation.total +=
      value - (entries.findDay(challengeId, date)?.manualValue ?? 0);
    entries.setDay(challengeId, date, {
      manualValue: value,
      countedValue: value,
    });
    return {
      ...body,
      id: body.clientId,
      source: 'manual',
      countedValue: value,
      total: participation.total,
    };
  });

  router.route('get', '/challenges/{id}/days', ({ path }) => {
    const { kind, startDate, isFinal, endDate } = challenges.find(path.id);
    return {
      items: entries.listDays(path.id),
      combination: kind === 'steps' || kind === 'sleep' ? 'larger' : 'sum',
      loggableSpans: isFinal ? [] : [{ from: startDate, to: endDate }],
    };
  });
  return entries;
}
