import '../../global.css';
import '../../src/polyfills';
import { NativeModules } from 'react-native';
import { registerApp } from '../../src/registerApp';
import { createNativeServices } from '../../src/services/native';
import { registerHeadlessTask } from '../../src/services/native/backgroundFetchScheduler';
import { createFakeBillingFactory } from '../billing/fakeBilling';

const API_PORT = 3000;
const CONTROL_PORT = 3001;

// The host that served this bundle also runs the dev stack: localhost for a
// simulator or `adb reverse`, and 10.0.2.2 for the Android emulator.
const { scriptURL } = NativeModules.SourceCode.getConstants();
const { hostname } = new URL(scriptURL);

const { sync } = registerApp({
  ...createNativeServices(
    process.env.TALLYWELL_API_URL ?? `http://${hostname}:${API_PORT}`,
  ),
  createBilling: createFakeBillingFactory(`http://${hostname}:${CONTROL_PORT}`),
});
registerHeadlessTask(() => sync.syncHeadless());
