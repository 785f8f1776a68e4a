import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import type { StoredDocument } from '../lib/StoredDocument';
import type { AccountScope } from './AccountScope';

/** Increase this when a response changes shape, to discard older caches. */
const FORMAT_VERSION = 1;
const MAX_AGE_MS = 30 * 24 * 3_600_000;
const SAVE_DELAY_MS = 1_000;

function isStorable({ meta, state }: Query): boolean {
  const isRefused = state.error instanceof ApiError && !state.error.isRetryable;
  return (
    state.data !== undefined &&
    !isRefused &&
    !meta?.isTransient &&
    Date.now() - state.dataUpdatedAt < MAX_AGE_MS
  );
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** A list can have thousands of rows; its first page is enough offline. */
function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Keeps the account's query cache on the phone, for a start without network. */
export class QueryCacheStorage {
  private readonly storedCache: StoredDocument<DehydratedState>;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly scope: AccountScope) {
    this.storedCache = scope.createDocument('queryCache', FORMAT_VERSION);
  }

  /** Loads the stored cache, then saves each change to it. */
  async restore(): Promise<void> {
    const { scope } = this;
    const state = await this.storedCache.read();
    if (scope.isClosed) {
      return;
    }
    if (state) {
      hydrate(scope.queryClient, state);
    }
    const unsubscribe = scope.queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'updated' || event.type === 'removed') {
        this.saveTimer ??= setTimeout(() => this.save(), SAVE_DELAY_MS);
      }
    });
    scope.onClose(() => {
      unsubscribe();
      clearTimeout(this.saveTimer);
    });
  }

  /** Writes unsaved changes now. A failure only leaves an older cache. */
  async save(): Promise<void> {
    if (this.saveTimer === undefined) {
      return;
    }
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    const { queries } = dehydrate(this.scope.queryClient, {
      shouldDehydrateQuery: isStorable,
      serializeData: keepFirstPage,
    });
    await this.storedCache
      .write({
        mutations: [],
        // Data whose last refetch failed is still the best available, and all
        // of it is out of date by the time that it is restored.
        queries: queries.map(query => ({
          ...query,
          state: {
            ...query.state,
            status: 'success',
            error: null,
            fetchFailureReason: null,
            isInvalidated: true,
          },
        })),
      })
      .catch(error => console.warn('Saving the query cache failed', error));
  }
}
