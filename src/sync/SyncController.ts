import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Session } from '../api/Session';
import type { SyncDependencies } from './AccountScope';
import { AccountSync } from './AccountSync';

/** Keeps an `AccountSync` for whichever account is signed in. */
export class SyncController {
  private currentAccount: AccountSync | null = null;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly session: Session,
  ) {
    dependencies.store.subscribe(() => this.handleSessionChange());
    session.onSignOut(async () => this.currentAccount?.erase());
  }

  get account(): AccountSync | null {
    return this.currentAccount;
  }

  /**
   * Reports the network and the app's visibility to TanStack Query, where the
   * rest of the app reads them. Returns a function that stops reporting.
   */
  observeDevice(): () => void {
    const { connectivity } = this.dependencies.services;
    const unsubscribeConnectivity = connectivity.subscribe(isOnline =>
      onlineManager.setOnline(isOnline),
    );
    // A system dialog makes iOS `inactive`, which still counts as visible.
    const reportFocus = (state: string): void =>
      focusManager.setFocused(state !== 'background');
    reportFocus(AppState.currentState);
    const appStateSubscription = AppState.addEventListener(
      'change',
      reportFocus,
    );
    return () => {
      unsubscribeConnectivity();
      appStateSubscription.remove();
    };
  }

  /** Runs one sync without any screen, for Android's headless task. */
  async syncHeadless(): Promise<void> {
    await this.session.restore();
    await this.currentAccount?.syncAll();
  }

  private handleSessionChange(): void {
    const { accountId } = this.dependencies.store.getState().session;
    if (accountId !== (this.currentAccount?.accountId ?? null)) {
      this.currentAccount?.close();
      this.currentAccount = accountId
        ? new AccountSync(accountId, this.dependencies)
        : null;
    }
  }
}
