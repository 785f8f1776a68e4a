import {
  Fragment,
  useCallback,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { SheetControlProps } from './Sheet';

interface SheetTarget<Target> {
  open(target: Target): void;
  /** Renders nothing before the first `open`. Each `open` mounts the sheet with its initial state. */
  render(
    renderSheet: (target: Target, sheet: SheetControlProps) => ReactNode,
  ): ReactElement | null;
}

/** State for a sheet about one item of a list. It keeps the item while the sheet closes. */
export function useSheetTarget<Target>(): SheetTarget<Target> {
  const [current, setCurrent] = useState<{
    target: Target;
    key: number;
  } | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  // Sibling sheets must not share a key.
  const keyPrefix = useId();
  // Stable, so that memoized rows can take it as a prop.
  const open = useCallback((target: Target) => {
    setCurrent(previous => ({ target, key: (previous?.key ?? 0) + 1 }));
    setIsOpen(true);
  }, []);
  return {
    open,
    render: renderSheet =>
      current && (
        <Fragment key={keyPrefix + current.key}>
          {renderSheet(current.target, {
            isOpen,
            onClose: () => setIsOpen(false),
          })}
        </Fragment>
      ),
  };
}
