import type { UnknownAction } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { StoredDocument } from '../lib/StoredDocument';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { Services } from '../services/Services';
import type { AppStore, RootState } from '../store';

export interface SyncDependencies {
  api: ApiClient;
  queryClient: QueryClient;
  services: Services;
  store: AppStore;
}

/**
 * One account's access to the store and to storage. Work that outlives its
 * session must not affect the next account, so after `close` the scope drops
 * actions and writes, and `signal` cancels requests.
 */
export class AccountScope {
  readonly api: ApiClient;
  readonly queryClient: QueryClient;
  readonly services: Services;
  private readonly store: AppStore;
  private readonly abortController = new AbortController();
  private readonly documents: StoredDocument<unknown>[] = [];

  constructor(
    readonly accountId: string,
    dependencies: SyncDependencies,
  ) {
    this.api = dependencies.api;
    this.queryClient = dependencies.queryClient;
    this.services = dependencies.services;
    this.store = dependencies.store;
  }

  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  get isClosed(): boolean {
    return this.signal.aborted;
  }

  getState(): RootState {
    return this.store.getState();
  }

  dispatch(action: UnknownAction): void {
    if (!this.isClosed) {
      this.store.dispatch(action);
    }
  }

  /** Returns a document that belongs to the account and that `erase` removes. */
  createDocument<Data>(
    name: string,
    version: number,
    storage: KeyValueStorage = this.services.storage,
  ): StoredDocument<Data> {
    const storedDocument = new StoredDocument<Data>(
      {
        getItem: key => storage.getItem(key),
        removeItem: key => storage.removeItem(key),
        setItem: async (key, value) => {
          if (!this.isClosed) {
            await storage.setItem(key, value);
          }
        },
      },
      `account.${this.accountId}.${name}`,
      version,
    );
    this.documents.push(storedDocument);
    return storedDocument;
  }

  onClose(listener: () => void): void {
    if (this.isClosed) {
      listener();
    } else {
      this.signal.addEventListener('abort', listener);
    }
  }

  close(): void {
    this.abortController.abort();
  }

  /** Closes the scope and removes the account's documents from the phone. */
  async erase(): Promise<void> {
    this.close();
    await Promise.all(this.documents.map(item => item.remove()));
  }
}
