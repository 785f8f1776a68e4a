import { Dimensions } from 'react-native';
import type { FontScale } from '../FontScale';

export const nativeFontScale: FontScale = {
  getValue: () => Dimensions.get('window').fontScale,

  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
