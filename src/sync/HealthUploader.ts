import { syncHealthStore, type HealthItem, type SyncWindow } from '../api/sync';
import type { StoredDocument } from '../lib/StoredDocument';
import { getInstallationId } from '../services/installationId';
import type { AccountScope } from './AccountScope';
import { findChallengeIds, readHealthItems } from './healthItems';
import {
  countChanges,
  isWorkoutWindow,
  type ProviderSyncResult,
} from './providerSync';

const BATCH_SIZE = 500;

/** What the server has acknowledged, so that only changes are uploaded. */
interface UploadLog {
  itemsByExternalId: Record<string, { date: string; fingerprint: string }>;
  deletionCursor: string | null;
}

interface HealthUploadResult extends ProviderSyncResult {
  hasData: boolean;
}

/** Includes the challenges, because a newly joined one needs the item too. */
function getFingerprint(item: HealthItem, windows: SyncWindow[]): string {
  return [
    item.date,
    item.value,
    item.startedAt,
    item.endedAt,
    ...findChallengeIds(item, windows),
  ].join();
}

/** Reads the health store and uploads what changed since the last upload. */
export class HealthUploader {
  private readonly storedLog: StoredDocument<UploadLog>;

  constructor(private readonly scope: AccountScope) {
    this.storedLog = scope.createDocument('healthUploadLog', 1);
  }

  /** A kind that cannot be read is a `failure`; the others are still uploaded. */
  async upload(windows: SyncWindow[]): Promise<HealthUploadResult> {
    const { api, services, signal } = this.scope;
    const log = await this.readLog(windows);
    let isUnreadable = false;
    const recordFailure = (error: unknown): null => {
      console.warn('Reading the health store failed', error);
      isUnreadable = true;
      return null;
    };

    // Deletions are read first, so that none is missed between the two reads.
    const deletions = windows.some(isWorkoutWindow)
      ? await services.healthSource
          .readWorkoutDeletions(log.deletionCursor)
          .catch(recordFailure)
      : null;
    const installationId = await getInstallationId(services.storage);
    const items: HealthItem[] = [];
    for (const kind of new Set(windows.map(item => item.kind))) {
      const itemsOfKind = await readHealthItems(
        services.healthSource,
        kind,
        windows,
        installationId,
      ).catch(recordFailure);
      items.push(...(itemsOfKind ?? []));
    }

    const changedItems = items.filter(
      item =>
        log.itemsByExternalId[item.externalId]?.fingerprint !==
        getFingerprint(item, windows),
    );
    const deletedIds = (deletions?.workoutIds ?? []).filter(
      id => id in log.itemsByExternalId,
    );
    const skipMessages: string[] = [];
    let changeCount = 0;
    while (changedItems.length > 0 || deletedIds.length > 0) {
      const batch = {
        items: changedItems.splice(0, BATCH_SIZE),
        deletedExternalIds: deletedIds.splice(0, BATCH_SIZE),
      };
      const summary = await syncHealthStore(api, batch, signal);
      for (const item of batch.items) {
        log.itemsByExternalId[item.externalId] = {
          date: item.date,
          fingerprint: getFingerprint(item, windows),
        };
      }
      // A skipped item stays out of the log, so the next sync retries it.
      const skippedIds = summary.skipped.map(item => item.externalId);
      for (const externalId of [...batch.deletedExternalIds, ...skippedIds]) {
        delete log.itemsByExternalId[externalId];
      }
      skipMessages.push(...summary.skipped.map(item => item.message));
      changeCount += countChanges(summary);
    }
    await this.storedLog.write({
      ...log,
      deletionCursor: deletions?.cursor ?? log.deletionCursor,
    });

    return {
      changeCount,
      skipMessages,
      hasData: items.length > 0,
      failure: isUnreadable ? 'healthStoreUnreadable' : null,
    };
  }

  /** Reads the log, without the dates that precede every window. */
  private async readLog(windows: SyncWindow[]): Promise<UploadLog> {
    const log = await this.storedLog.read();
    return {
      deletionCursor: log?.deletionCursor ?? null,
      itemsByExternalId: Object.fromEntries(
        Object.entries(log?.itemsByExternalId ?? {}).filter(([, { date }]) =>
          windows.some(({ from }) => from <= date),
        ),
      ),
    };
  }
}
