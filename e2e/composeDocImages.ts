// Writes docs/images/ from the output of `npm run screenshots`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../dev/stack/serverProcess';
import { findChromium } from './support/chromium';

const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs/images');

/** Maps each image's name to its screenshots, from left to right. */
const IMAGES = {
  overview: [
    'home.loaded.390-light',
    'challenge.loaded.390-light',
    'log-entry.loaded.390-light',
    'analytics.loaded.390-dark',
  ],
  'taking-part': [
    'browse.loaded.390-light',
    'challenge-shared.loaded.390-light',
    'my-days.loaded.390-light',
    'results.loaded.390-light',
  ],
  administration: [
    'templates.loaded.390-light',
    'invite.loaded.390-light',
    'analytics.loaded.390-light',
    'report-builder.loaded.390-light',
  ],
};

function renderScreenshot(name: string): string {
  const filePath = path.join(SCREENSHOT_DIRECTORY, `${name}.png`);
  const data = readFileSync(filePath, 'base64');
  return `<img src="data:image/png;base64,${data}" style="border-radius: 24px">`;
}

async function composeImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const [imageName, screenshotNames] of Object.entries(IMAGES)) {
      await page.setContent(`
        <main style="display: flex; gap: 16px; width: max-content">
          ${screenshotNames.map(renderScreenshot).join('')}
        </main>`);
      await page.locator('main').screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${imageName}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

composeImages().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
