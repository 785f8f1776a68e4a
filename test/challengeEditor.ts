import { screen } from '@testing-library/react-native';
import type { ChallengeDefinition } from '../src/api/challengeEditing';
import { renderApp, type TestApp } from './renderApp';

/** Starts the app, and opens the challenge editor from the matching template. */
export async function openTemplate(
  name: RegExp,
  role: 'hr' | 'leader' = 'hr',
): Promise<TestApp> {
  const app = await renderApp({ role });
  await app.press('Browse', 'tab');
  await app.press('New challenge');
  await app.press(name);
  return app;
}

/** Publishes a new challenge from the open editor, and returns the request's body. */
export async function publishChallenge(
  app: TestApp,
): Promise<ChallengeDefinition> {
  await app.press('Publish');
  await screen.findByText('Challenge published');
  const [request] = app.server.findRequests('post', '/challenges');
  return request!.body as ChallengeDefinition;
}
