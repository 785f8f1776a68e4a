import axios from 'axios';
import { createRuntime, type Runtime } from '../src/runtime';
import { ApiServer } from './server';
import { createTestServices, type TestServices } from './services';

/** What outlives a restart of the app: the server and the device. */
export interface TestEnvironment {
  server: ApiServer;
  services: TestServices;
}

export function createTestEnvironment(): TestEnvironment {
  return { server: new ApiServer(), services: createTestServices() };
}

let currentRuntime: Runtime | null = null;

/** Ends the runtime's timers and requests, as the end of its process would. */
function terminateRuntime(): void {
  currentRuntime?.sync.account?.close();
  currentRuntime?.queryClient.clear();
  currentRuntime = null;
}

afterEach(terminateRuntime);

/** Replaces any earlier runtime with one that calls the environment's server. */
export function createTestRuntime({
  server,
  services,
}: TestEnvironment): Runtime {
  terminateRuntime();
  axios.defaults.adapter = server.adapter;
  currentRuntime = createRuntime(services);
  return currentRuntime;
}
