import { onlineManager } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { ApiError, isRefusal } from '../api/ApiError';
import { putEntry } from '../api/entries';
import { getErrorMessage } from '../api/errorMessages';
import { getRetryDelayMs } from '../lib/backoff';
import { SerialExecutor } from '../lib/SerialExecutor';
import type { StoredDocument } from '../lib/StoredDocument';
import {
  entryDequeued,
  entryQueued,
  entryQueueRestored,
  refusalDismissed,
  refusalRecorded,
  selectPendingEntries,
  type EntryDraft,
  type EntryQueueState,
  type QueuedEntry,
} from '../store/entryQueueSlice';
import type { AccountScope } from './AccountScope';
import { invalidateActivityQueries } from './queryInvalidation';
import { updateTimeZone } from './timeZone';

/** A change of format needs a migration: entries must survive an app update. */
const FORMAT_VERSION = 1;
/** `submit` reports an entry as pending if the server takes longer than this. */
const SUBMIT_TIMEOUT_MS = 4_000;

export type SubmitOutcome = 'saved' | 'pending';
type UploadResult = SubmitOutcome | ApiError;

/** Stores manual entries on the phone and uploads them in order. */
export class EntryQueue {
  private readonly storedQueue: StoredDocument<EntryQueueState>;
  private readonly uploads = new SerialExecutor();
  /** Callers of `submit` that are waiting, by the entry's `clientId`. */
  private readonly waiters = new Map<string, (result: UploadResult) => void>();
  private isRestored = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly scope: AccountScope) {
    this.storedQueue = scope.createDocument('entryQueue', FORMAT_VERSION);
    scope.onClose(() => {
      clearTimeout(this.retryTimer);
      this.releaseWaiters();
    });
  }

  /** Loads the stored queue. Until this succeeds, nothing overwrites it. */
  async restore(): Promise<void> {
    const state = this.isRestored ? null : await this.storedQueue.read();
    if (state && !this.isRestored) {
      this.scope.dispatch(entryQueueRestored(state));
    }
    this.isRestored = true;
  }

  /**
   * Stores `draft` and starts its upload. Rejects if the phone cannot store
   * it, or if the server refuses it before `SUBMIT_TIMEOUT_MS`.
   */
  async submit(draft: EntryDraft): Promise<SubmitOutcome> {
    const recordedAt = new Date().toISOString();
    const entry = { ...draft, clientId: createUuid(), recordedAt };
    await this.restore();
    this.scope.dispatch(entryQueued(entry));
    const [result] = await Promise.all([
      this.waitForResult(entry),
      this.save().finally(() => {
        void this.flush();
      }),
    ]);
    if (result instanceof ApiError) {
      throw result;
    }
    return result;
  }

  /** Uploads pending entries until none is left or one has to be retried. */
  flush(): Promise<void> {
    return this.uploads.run(async () => {
      clearTimeout(this.retryTimer);
      try {
        await this.uploadPendingEntries();
        this.failureCount = 0;
      } catch {
        this.releaseWaiters();
        this.scheduleRetry();
      }
    });
  }

  async dismissRefusal(clientId: string): Promise<void> {
    this.scope.dispatch(refusalDismissed({ clientId }));
    await this.save();
  }

  private async uploadPendingEntries(): Promise<void> {
    await this.restore();
    while (!this.scope.isClosed) {
      const [entry] = selectPendingEntries(this.scope.getState());
      if (!entry) {
        return;
      }
      await updateTimeZone(this.scope);
      await this.uploadEntry(entry);
    }
  }

  private async uploadEntry(entry: QueuedEntry): Promise<void> {
    const { scope } = this;
    const { challengeId, clientId, date, recordedAt, value } = entry;
    let result: UploadResult = 'saved';
    try {
      const body = { challengeId, clientId, date, recordedAt, value };
      await putEntry(scope.api, body, scope.signal);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      result = error;
    }

    const resolveWaiter = this.waiters.get(clientId);
    scope.dispatch(entryDequeued({ clientId }));
    if (result === 'saved') {
      invalidateActivityQueries(scope.queryClient);
    } else if (!resolveWaiter) {
      const message = getErrorMessage(result);
      scope.dispatch(refusalRecorded({ ...entry, message }));
    }
    resolveWaiter?.(result);
    await this.save();
  }

  private waitForResult({ clientId }: QueuedEntry): Promise<UploadResult> {
    if (!onlineManager.isOnline()) {
      return Promise.resolve('pending');
    }
    return new Promise(resolve => {
      const settle = (result: UploadResult): void => {
        clearTimeout(timer);
        this.waiters.delete(clientId);
        resolve(result);
      };
      const timer = setTimeout(() => settle('pending'), SUBMIT_TIMEOUT_MS);
      this.waiters.set(clientId, settle);
    });
  }

  private releaseWaiters(): void {
    this.waiters.forEach(settle => settle('pending'));
  }

  private scheduleRetry(): void {
    if (!this.scope.isClosed) {
      this.failureCount += 1;
      this.retryTimer = setTimeout(
        () => this.flush(),
        getRetryDelayMs(this.failureCount),
      );
    }
  }

  private save(): Promise<void> {
    return this.storedQueue.write(this.scope.getState().entryQueue);
  }
}
