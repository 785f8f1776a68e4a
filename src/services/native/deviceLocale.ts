import { getTimeZone } from 'react-native-localize';
import type { DeviceLocale } from '../DeviceLocale';

export const nativeDeviceLocale: DeviceLocale = { getTimeZone };
