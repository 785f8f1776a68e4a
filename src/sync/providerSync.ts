import type { SyncSummary, SyncWindow } from '../api/sync';

export function countChanges(summary: SyncSummary): number {
  return summary.storedCount + summary.deletedCount;
}

export function isWorkoutWindow({ kind }: SyncWindow): boolean {
  return kind === 'running' || kind === 'cycling';
}
