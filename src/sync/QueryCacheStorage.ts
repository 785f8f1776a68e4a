import {
  dehydrate,
  hashKey,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import { isRefusal } from '../api/ApiError';
import { queryKeys } from '../api/queryKeys';
import type { StoredDocument } from '../lib/StoredDocument';
import type { AccountScope } from './AccountScope';

/** Increase this when a response changes shape, to discard older caches. */
const FORMAT_VERSION = 1;
const MAX_AGE_MS = 30 * 24 * 3_600_000;
const SAVE_DELAY_MS = 1_000;
/** Android cannot read a stored value above 2 MB, and a character takes up to three bytes. */
const MAX_CHARACTER_COUNT = 600_000;

type StoredQuery = DehydratedState['queries'][number];

function isStorable({ meta, state }: Query): boolean {
  return (
    state.data !== undefined &&
    !isRefusal(state.error) &&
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

/** No screen renders without the account, so it precedes the newest data. */
function getPriority({ queryHash, state }: StoredQuery): number {
  return queryHash === hashKey(queryKeys.me) ? Infinity : state.dataUpdatedAt;
}

/** Returns the `queries` of the highest priority that fit in `MAX_CHARACTER_COUNT`. */
function limitSize(queries: StoredQuery[]): StoredQuery[] {
  const sortedQueries = [...queries].sort(
    (a, b) => getPriority(b) - getPriority(a),
  );
  const keptQueries: StoredQuery[] = [];
  let remainingCount = MAX_CHARACTER_COUNT;
  for (const query of sortedQueries) {
    const { length } = JSON.stringify(query);
    if (length <= remainingCount) {
      keptQueries.push(query);
      remainingCount -= length;
    }
  }
  return keptQueries;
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
    // Unlike the entry queue, an unreadable cache may be overwritten.
    const state = await this.storedCache.read().catch(error => {
      console.warn('Reading the query cache failed', error);
      return null;
    });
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
        queries: limitSize(queries).map(query => ({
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
