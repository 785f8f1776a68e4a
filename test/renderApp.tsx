import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { Schema } from '../src/api/types';
import { App } from '../src/App';
import type { Runtime } from '../src/runtime';
import { assertControlsAreAccessible } from './accessibility';
import {
  createTestEnvironment,
  createTestRuntime,
  type TestEnvironment,
} from './createTestRuntime';

export interface RenderOptions {
  /** The caller's role; `none` is an account without an organization. */
  role?: Schema<'Role'> | 'none';
  isSignedIn?: boolean;
  /** Arranges the server and the device before the app starts. */
  prepare?: (environment: TestEnvironment) => unknown;
}

export interface TestApp extends TestEnvironment {
  runtime: Runtime;
  user: ReturnType<typeof userEvent.setup>;
  /**
   * Waits for the control with this accessible name, and presses it. It also
   * checks that every control on the screen has a role and a name.
   */
  press(name: string | RegExp, role?: string): Promise<void>;
  /** Waits for the field with this label, and replaces its text. */
  fill(label: string | RegExp, text: string): Promise<void>;
  /** Connects or disconnects the phone's network. */
  setOnline(isOnline: boolean): void;
}

async function launchApp(
  environment: TestEnvironment,
  runtime: Runtime,
): Promise<TestApp> {
  const user = userEvent.setup();
  render(<App runtime={runtime} />);
  await screen.findAllByRole('heading');
  return {
    ...environment,
    runtime,
    user,
    async press(name, role = 'button') {
      const control = await screen.findByRole(role, { name });
      assertControlsAreAccessible();
      await user.press(control);
      assertControlsAreAccessible();
    },
    async fill(label, text) {
      await user.paste(await screen.findByLabelText(label), text);
    },
    setOnline(isOnline) {
      environment.server.isReachable = isOnline;
      act(() => environment.services.connectivity.setOnline(isOnline));
    },
  };
}

/** Starts the whole app against the in-memory server, on its first screen. */
export async function renderApp({
  role = 'employee',
  isSignedIn = true,
  prepare,
}: RenderOptions = {}): Promise<TestApp> {
  const environment = createTestEnvironment();
  const { accounts } = environment.server;
  if (role === 'none') {
    accounts.endMembership();
  } else {
    accounts.me.member!.role = role;
  }
  await prepare?.(environment);
  const runtime = createTestRuntime(environment);
  if (isSignedIn) {
    await runtime.session.start(accounts.issueTokens());
  }
  return launchApp(environment, runtime);
}

/** Closes the app and starts it cold, with the same server and device storage. */
export function restartApp({ server, services }: TestApp): Promise<TestApp> {
  screen.unmount();
  const environment = { server, services };
  return launchApp(environment, createTestRuntime(environment));
}
