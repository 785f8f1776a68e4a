import './global.css';
import './src/polyfills';
import { registerApp } from './src/registerApp';
import { createNativeServices } from './src/services/native';
import { registerHeadlessTask } from './src/services/native/backgroundFetchScheduler';

const { sync } = registerApp(
  createNativeServices(process.env.TALLYWELL_API_URL),
);
registerHeadlessTask(() => sync.syncHeadless());
