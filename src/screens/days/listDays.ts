import type { Day } from '../../api/entries';
import type { QueuedEntry } from '../../store/entryQueueSlice';

export interface ListedDay extends Day {
  /** The manual value that is waiting to upload; 0 removes the entry. */
  pendingValue: number | null;
}

function createEmptyDay(date: string): Day {
  return {
    date,
    countedValue: 0,
    manualValue: null,
    syncedValue: null,
    isCapped: false,
    isOnTarget: null,
    entries: [],
  };
}

/** Returns the dates that have a stored or a pending entry, newest first. */
export function listDays(
  days: readonly Day[],
  pendingEntries: readonly QueuedEntry[],
): ListedDay[] {
  const daysByDate = new Map<string, ListedDay>();
  for (const day of days) {
    // A removed manual entry is stored with the value 0.
    const entries = day.entries.filter(entry => entry.value > 0);
    if (entries.length > 0) {
      daysByDate.set(day.date, { ...day, entries, pendingValue: null });
    }
  }
  for (const { date, value } of pendingEntries) {
    const day = daysByDate.get(date) ?? createEmptyDay(date);
    daysByDate.set(date, { ...day, pendingValue: value });
  }
  return [...daysByDate.values()].sort((a, b) => b.date.localeCompare(a.date));
}
