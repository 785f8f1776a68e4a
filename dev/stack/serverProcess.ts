import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { waitForValue } from './waitForValue';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const START_TIMEOUT_MS = 60_000;

const DEFAULT_ENVIRONMENT = { RUST_LOG: 'warn' };

type Environment = Record<string, string>;

export interface ServerProcess {
  pid: number;
  stop(): Promise<void>;
}

async function runCommand(
  command: string,
  commandArguments: string[],
  environment: Environment = {},
): Promise<void> {
  const child = spawn(command, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...DEFAULT_ENVIRONMENT, ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(
      `${path.basename(command)} ${commandArguments[0]} exited with code ${exitCode}.`,
    );
  }
}

/**
 * Builds the server, showing Cargo's progress, and returns the binary's path.
 * SERVER_BINARY names a binary to use instead.
 */
export async function buildServer(
  profile: 'debug' | 'release' = 'debug',
): Promise<string> {
  if (process.env.SERVER_BINARY) {
    return process.env.SERVER_BINARY;
  }
  const profileArguments = profile === 'release' ? ['--release'] : [];
  await runCommand('cargo', ['build', '--locked', ...profileArguments]);
  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'target';
  return path.resolve(
    SERVER_DIRECTORY,
    targetDirectory,
    profile,
    'tallywell-server',
  );
}

/** Runs a subcommand that needs only the database, such as `migrate`. */
export function runServerCommand(
  binaryPath: string,
  databaseUrl: string,
  commandArguments: string[],
): Promise<void> {
  return runCommand(binaryPath, commandArguments, {
    DATABASE_URL: databaseUrl,
  });
}

function isHealthy(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Runs `serve`, and resolves when the server at `apiUrl` is healthy. */
export async function startServerProcess(
  binaryPath: string,
  apiUrl: string,
  environment: Environment,
  stdio: StdioOptions = ['ignore', 'inherit', 'inherit'],
): Promise<ServerProcess> {
  const child = spawn(binaryPath, ['serve'], {
    env: { ...DEFAULT_ENVIRONMENT, ...process.env, ...environment },
    stdio,
  });
  await once(child, 'spawn');
  const exitEvent = once(child, 'exit');
  const stop = async (): Promise<void> => {
    child.kill('SIGTERM');
    await exitEvent;
  };

  try {
    await waitForValue(`${apiUrl}/health`, START_TIMEOUT_MS, () => {
      if (child.exitCode !== null) {
        throw new Error(`The server exited with code ${child.exitCode}.`);
      }
      return isHealthy(apiUrl);
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { pid: child.pid!, stop };
}
