import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { version } from '../../../app.json';
import { getInstallationId } from '../installationId';
import { createInvoiceBilling } from '../invoiceBilling';
import type { Services } from '../Services';
import { xhrEventStreamTransport } from '../xhrEventStreamTransport';
import { backgroundFetchScheduler } from './backgroundFetchScheduler';
import { nativeDatePicker } from './datePicker';
import { nativeDeviceLocale } from './deviceLocale';
import { nativeFilePicker } from './filePicker';
import { nativeFileSharing } from './fileSharing';
import { nativeFontScale } from './fontScale';
import { healthConnectSource } from './healthConnectSource';
import { healthKitSource } from './healthKitSource';
import { createLocalPushService } from './localPushService';
import { netInfoConnectivity } from './netInfoConnectivity';
import { nativeSecureStorage } from './secureStorage';
import { systemAuthorizationBrowser } from './systemAuthorizationBrowser';
import { nativeTextSharing } from './textSharing';

export function createNativeServices(apiUrl: string): Services {
  const storage = createAsyncStorage('tallywell');
  return {
    authorizationBrowser: systemAuthorizationBrowser,
    backgroundScheduler: backgroundFetchScheduler,
    config: { apiUrl: apiUrl.replace(/\/+$/, ''), appVersion: version },
    connectivity: netInfoConnectivity,
    createBilling: createInvoiceBilling,
    datePicker: nativeDatePicker,
    eventStreamTransport: xhrEventStreamTransport,
    filePicker: nativeFilePicker,
    fileSharing: nativeFileSharing,
    fontScale: nativeFontScale,
    healthSource: Platform.OS === 'ios' ? healthKitSource : healthConnectSource,
    locale: nativeDeviceLocale,
    pushService: createLocalPushService(() => getInstallationId(storage)),
    secureStorage: nativeSecureStorage,
    storage,
    textSharing: nativeTextSharing,
  };
}
