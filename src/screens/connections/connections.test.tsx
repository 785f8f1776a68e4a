import { act, screen, waitFor } from '@testing-library/react-native';
import {
  renderApp,
  type RenderOptions,
  type TestApp,
} from '../../../test/renderApp';
import { getToday } from '../../lib/dates';

const REDIRECT_URL = 'tallywell://api.example.com/strava?state=state';

async function openConnections(prepare?: RenderOptions['prepare']) {
  const app = await renderApp({
    prepare: environment => {
      environment.server.sync.addWindow('steps');
      environment.server.sync.addWindow('running');
      return prepare?.(environment);
    },
  });
  await app.press(/Count automatically/);
  return app;
}

async function authorizeStrava(
  app: TestApp,
  query = 'code=code&scope=read%2Cactivity%3Aread',
) {
  const { authorizationBrowser } = app.services;
  await app.press('Connect with Strava');
  await waitFor(() => expect(authorizationBrowser.openedUrls).toHaveLength(1));
  await act(async () =>
    authorizationBrowser.emitRedirect(`${REDIRECT_URL}&${query}`),
  );
}

describe('the health store', () => {
  test('shows its last sync once connected', async () => {
    const app = await openConnections();

    await app.press('Connect Health Connect');

    expect(await screen.findByText('just now')).toBeOnTheScreen();
  });

  test('receives no access request before the member has consented', async () => {
    const app = await openConnections(({ server }) => {
      server.accounts.me.member!.hasConsented = false;
    });
    const requestAccess = jest.spyOn(
      app.services.healthSource,
      'requestAccess',
    );

    await app.press('Connect Health Connect');

    expect(
      await screen.findByRole('button', { name: /agree/i }),
    ).toBeOnTheScreen();
    expect(requestAccess).not.toHaveBeenCalled();
  });

  test('leads to the settings when access is denied', async () => {
    const app = await openConnections(({ services }) => {
      services.healthSource.access = 'denied';
    });
    await app.press('Connect Health Connect');
    await screen.findByText('Access denied');

    await app.press('Open settings');

    expect(app.services.healthSource.settingsOpenCount).toBe(1);
  });

  describe('on iOS', () => {
    async function connectAppleHealth() {
      const app = await openConnections(({ services }) => {
        services.healthSource.storeName = 'appleHealth';
        services.healthSource.access = 'undisclosed';
      });
      await app.press('Connect Apple Health');
      await screen.findByText('just now');
      return app;
    }

    test('offers help while no data has arrived', async () => {
      await connectAppleHealth();

      expect(
        screen.getByText('Connected, no data received yet'),
      ).toBeOnTheScreen();
      expect(screen.getByText('How to allow access')).toBeOnTheScreen();
    });

    test('shows as connected once data arrives', async () => {
      const app = await connectAppleHealth();

      app.services.healthSource.setSteps(getToday(), 4000);
      await app.press('Sync Apple Health now');

      expect(await screen.findByText('Connected')).toBeOnTheScreen();
    });
  });

  test.each([
    ['updateRequired', 'Needs installing or updating'],
    ['unavailable', 'Not available on this phone'],
  ] as const)(
    'cannot be connected while it is %s',
    async (availability, status) => {
      await openConnections(({ services }) => {
        services.healthSource.availability = availability;
      });

      expect(await screen.findByText(status)).toBeOnTheScreen();
      expect(
        screen.queryByRole('button', { name: 'Connect Health Connect' }),
      ).not.toBeOnTheScreen();
    },
  );

  test('reports the items that the server skipped', async () => {
    const app = await openConnections(({ server, services }) => {
      services.healthSource.setSteps(getToday(), 900_000);
      server.sync.skipped = [
        {
          externalId: 'steps',
          reason: 'invalid',
          message: 'Too many steps.',
        },
      ];
    });

    await app.press('Connect Health Connect');

    expect(
      await screen.findByText('1 item wasn’t counted. Too many steps.'),
    ).toBeOnTheScreen();
  });

  test('can be disconnected', async () => {
    const app = await openConnections();
    await app.press('Connect Health Connect');

    await app.press('Disconnect Health Connect');
    await app.press('Stop syncing');

    expect(
      await screen.findByRole('button', { name: 'Connect Health Connect' }),
    ).toBeOnTheScreen();
  });
});

describe('Strava', () => {
  test('is not offered unless the operator has configured it', async () => {
    await openConnections(({ server }) => {
      server.sync.connections.isStravaAvailable = false;
    });

    await waitFor(() =>
      expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen(),
    );

    expect(screen.queryByText('Strava')).not.toBeOnTheScreen();
  });

  test('is connected by its redirect', async () => {
    const app = await openConnections();

    await authorizeStrava(app);

    expect(
      await screen.findByRole('button', { name: 'Sync Strava now' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['declines', 'error=access_denied', 'Strava wasn’t connected'],
    [
      'omits the activity scope',
      'code=code&scope=read',
      'Allow Tallywell to view your activities.',
    ],
  ])('shows a message when the member %s', async (_, query, message) => {
    const app = await openConnections();

    await authorizeStrava(app, query);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('prompts for reconnection after its grant is revoked', async () => {
    const app = await openConnections();
    await authorizeStrava(app);
    await screen.findByText('just now');

    app.server.sync.stravaTokens = null;
    await app.press('Sync Strava now');

    expect(
      await screen.findByRole('button', { name: 'Reconnect with Strava' }),
    ).toBeOnTheScreen();
  });

  test('warns that disconnecting erases its entries', async () => {
    const app = await openConnections();
    await authorizeStrava(app);

    await app.press('Disconnect Strava');

    expect(
      await screen.findByText(/erases every run and ride/),
    ).toBeOnTheScreen();
  });

  test('is disconnected on confirmation', async () => {
    const app = await openConnections();
    await authorizeStrava(app);

    await app.press('Disconnect Strava');
    await app.press('Disconnect and erase');

    expect(
      await screen.findByRole('button', { name: 'Connect with Strava' }),
    ).toBeOnTheScreen();
  });

  test('shows that only another phone is connected', async () => {
    await openConnections(({ server }) => {
      server.sync.connections.strava.status = 'connected';
    });

    expect(
      await screen.findByText('Not connected on this phone'),
    ).toBeOnTheScreen();
  });
});
