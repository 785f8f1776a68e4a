import type { Runtime } from '../src/runtime';
import type { AccountSync } from '../src/sync/AccountSync';
import {
  createTestEnvironment,
  createTestRuntime,
  type TestEnvironment,
} from './createTestRuntime';

export interface TestAccount
  extends TestEnvironment, Omit<Runtime, 'services' | 'sync'> {
  controller: Runtime['sync'];
  /** The sync of the account that `startAccount` signed in. */
  sync: AccountSync;
}

/**
 * Signs in to a new runtime, without screens. Passing an earlier result as
 * `environment` is a cold start on the same phone.
 */
export async function startAccount(
  environment: TestEnvironment = createTestEnvironment(),
): Promise<TestAccount> {
  const { server, services } = environment;
  const runtime = createTestRuntime(environment);
  await runtime.session.start(server.accounts.issueTokens());
  const sync = runtime.sync.account!;
  await sync.restoration;
  return { ...runtime, controller: runtime.sync, server, services, sync };
}
