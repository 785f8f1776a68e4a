import { renderApp, type RenderOptions, type TestApp } from './renderApp';

/** Starts the app as an HR admin, and opens the Organization screen or one of its rows. */
export async function openOrganization(
  rowName?: string | RegExp,
  prepare?: RenderOptions['prepare'],
): Promise<TestApp> {
  const app = await renderApp({ role: 'hr', prepare });
  await app.press('Profile', 'tab');
  await app.press(/^Organization/);
  if (rowName) {
    await app.press(rowName);
  }
  return app;
}
