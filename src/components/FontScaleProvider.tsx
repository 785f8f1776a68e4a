import {
  createContext,
  useContext,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useServices } from '../hooks/runtime';

const FontScaleContext = createContext(1);

/** Subscribes once to the phone's text size setting, for every `useFontScale` below it. */
export function FontScaleProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { subscribe, getValue } = useServices().fontScale;
  const fontScale = useSyncExternalStore(subscribe, getValue);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}

export function useFontScale(): number {
  return useContext(FontScaleContext);
}
