import { screen } from '@testing-library/react-native';
import type { Challenge } from '../src/api/challenges';
import { renderApp, type RenderOptions, type TestApp } from './renderApp';

/** Starts the app with one joined challenge, "challenge-1", and opens it from Home. */
export async function openJoinedChallenge(
  fields: Partial<Challenge> = {},
  { prepare, ...options }: RenderOptions = {},
): Promise<TestApp> {
  const app = await renderApp({
    ...options,
    prepare: environment => {
      environment.server.challenges.addJoined(fields);
      return prepare?.(environment);
    },
  });
  const { title } = app.server.challenges.find('challenge-1');
  await app.press(new RegExp(`^${title}`));
  await screen.findByRole('heading', { name: title });
  return app;
}
