import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** For layouts that stack at large text sizes. On a phone, `rem` lengths do not follow `fontScale`. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
