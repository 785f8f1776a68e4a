import { useFontScale } from './FontScaleProvider';

const LARGE_FONT_SCALE = 1.3;

/** For layouts that stack at large text sizes. On a phone, `rem` lengths do not follow `fontScale`. */
export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE;
}
