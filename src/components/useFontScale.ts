import { useSyncExternalStore } from 'react';
import { useServices } from '../hooks/runtime';

export function useFontScale(): number {
  const { subscribe, getValue } = useServices().fontScale;
  return useSyncExternalStore(subscribe, getValue);
}
