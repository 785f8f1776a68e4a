import { useEffect } from 'react';

/** The time that the native side gets to dismiss an unmounted modal. */
const MODAL_DISMISSAL_MS = 60;

let visibleSheetCount = 0;
const pendingCallbacks: (() => void)[] = [];

function schedulePendingCallbacks(): void {
  for (const callback of pendingCallbacks.splice(0)) {
    setTimeout(callback, MODAL_DISMISSAL_MS);
  }
}

/**
 * Runs `callback` once the sheet that the caller is closing has unmounted, because iOS cannot
 * present a modal over its sibling. A fixed delay would expire early after a slow render.
 */
export function runAfterSheetCloses(callback: () => void): void {
  pendingCallbacks.push(callback);
  if (visibleSheetCount === 0) {
    schedulePendingCallbacks();
  }
}

export function getVisibleSheetCount(): number {
  return visibleSheetCount;
}

/** Reports a sheet's visibility to `runAfterSheetCloses` and `getVisibleSheetCount`. */
export function useSheetDismissal(isVisible: boolean): void {
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    visibleSheetCount += 1;
    return () => {
      visibleSheetCount -= 1;
      schedulePendingCallbacks();
    };
  }, [isVisible]);
}
