import type { ViewProps } from 'react-native';

export function clampProgress(progress: number): number {
  return Number.isNaN(progress) ? 0 : Math.min(Math.max(progress, 0), 1);
}

/** Accessibility props of a bar or ring. One without a `label` is decorative. */
export function getProgressProps(
  progress: number,
  label: string | undefined,
): ViewProps {
  if (label === undefined) {
    return { 'aria-hidden': true };
  }
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(clampProgress(progress) * 100),
  };
}
