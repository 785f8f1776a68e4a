import type { FontScale } from '../../src/services/FontScale';
import { browser } from './browser';

const root = browser.document.documentElement;

/** Reads the root element's `--font-scale`, which also sizes the preview's text. */
export const previewFontScale: FontScale = {
  getValue: () => Number(root.style.getPropertyValue('--font-scale') || 1),

  subscribe(listener) {
    const observer = new browser.MutationObserver(listener);
    observer.observe(root, { attributeFilter: ['style'] });
    return () => observer.disconnect();
  },
};
