import type { SyncSummary, SyncWindow } from '../api/sync';
import type { SyncFailure } from '../store/connectionsSlice';

export interface ProviderSyncResult {
  /** The number of entries that the server stored or deleted. */
  changeCount: number;
  skipMessages: string[];
  failure: SyncFailure | null;
}

export function countChanges(summary: SyncSummary): number {
  return summary.storedCount + summary.deletedCount;
}

export function isWorkoutWindow({ kind }: SyncWindow): boolean {
  return kind === 'running' || kind === 'cycling';
}
