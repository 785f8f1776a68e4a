import { syncHealthStore, type HealthItem, type SyncWindow } from '../api/sync';
import type { StoredDocument } from '../lib/StoredDocument';
import { getInstallationId } from '../services/installationId';
import type { SyncFailure } from '../store/connectionsSlice';
import type { AccountScope } from './AccountScope';
import { findChallengeIds, isVoidTotal, readHealthItems } from './healthItems';
import { countChanges, isWorkoutWindow } from './providerSync';

const BATCH_SIZE = 500;

/** What the server has acknowledged, so that only changes are uploaded. */
interface UploadLog {
  itemsByExternalId: Record<
    string,
    { date: string; fingerprint: string | null }
  >;
  deletionCursor: string | null;
}

interface HealthUploadResult {
  /** The number of entries that the server stored or deleted. */
  changeCount: number;
  skipMessages: string[];
  failure: SyncFailure | null;
  hasData: boolean;
}

interface StoreContents {
  /** The items that have a value. */
  items: HealthItem[];
  deletedIds: string[];
  deletionCursor: string | null;
  /** False if any read failed. */
  isComplete: boolean;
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
    const { api, signal } = this.scope;
    const { deletionCursor, itemsByExternalId } = await this.readLog(windows);
    const contents = await this.readStore(windows, deletionCursor);
    const changedItems = contents.items.filter(
      item =>
        itemsByExternalId[item.externalId]?.fingerprint !==
        getFingerprint(item, windows),
    );
    const deletedIds = contents.deletedIds.filter(
      id => id in itemsByExternalId,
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
        itemsByExternalId[item.externalId] = {
          date: item.date,
          fingerprint: getFingerprint(item, windows),
        };
      }
      // A skipped item keeps its id but not its fingerprint, so the next sync retries it.
      for (const { externalId, message } of summary.skipped) {
        const loggedItem = itemsByExternalId[externalId];
        if (loggedItem) {
          loggedItem.fingerprint = null;
        }
        skipMessages.push(message);
      }
      for (const externalId of batch.deletedExternalIds) {
        delete itemsByExternalId[externalId];
      }
      changeCount += countChanges(summary);
    }
    await this.storedLog.write({
      deletionCursor: contents.deletionCursor,
      itemsByExternalId,
    });

    return {
      changeCount,
      skipMessages,
      hasData: contents.items.length > 0,
      failure: contents.isComplete ? null : 'healthStoreUnreadable',
    };
  }

  private async readStore(
    windows: SyncWindow[],
    cursor: string | null,
  ): Promise<StoreContents> {
    const { healthSource, storage } = this.scope.services;
    const installationId = await getInstallationId(storage);
    let isComplete = true;
    const recordFailure = (error: unknown): null => {
      console.warn('Reading the health store failed', error);
      isComplete = false;
      return null;
    };

    // Deletions are read first, so that none is missed between the two reads.
    const deletions = windows.some(isWorkoutWindow)
      ? await healthSource.readWorkoutDeletions(cursor).catch(recordFailure)
      : null;
    const items: HealthItem[] = [];
    for (const kind of new Set(windows.map(item => item.kind))) {
      const itemsOfKind = await readHealthItems(
        healthSource,
        kind,
        windows,
        installationId,
      ).catch(recordFailure);
      items.push(...(itemsOfKind ?? []));
    }

    return {
      items: items.filter(item => item.value > 0),
      deletedIds: [
        ...(deletions?.workoutIds ?? []),
        ...items.filter(isVoidTotal).map(item => item.externalId),
      ],
      deletionCursor: deletions?.cursor ?? cursor,
      isComplete,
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
