/** What the preview server passes to the page, in `/settings.js`. */
export interface PreviewSettings {
  apiUrl: string;
  /** The address of the control server that the fake `Billing` calls. */
  controlUrl: string;
}
