import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import { createRuntime, type Runtime } from './runtime';
import type { Services } from './services/Services';

/** Registers the root component. Each entry point calls this once. */
export function registerApp(services: Services): Runtime {
  const runtime = createRuntime(services);
  AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
  return runtime;
}
