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

/** Creates a runtime whose requests go to the environment's server. */
export function createTestRuntime({
  server,
  services,
}: TestEnvironment): Runtime {
  axios.defaults.adapter = server.adapter;
  return createRuntime(services);
}
