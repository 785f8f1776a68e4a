/** The phone's text size setting, as a multiple of the default size. */
export interface FontScale {
  getValue: () => number;
  /** Calls `listener` when the value may have changed. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
