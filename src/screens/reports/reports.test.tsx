import { screen, waitFor } from '@testing-library/react-native';
import { pickDate } from '../../../test/datePicker';
import { openOrganization } from '../../../test/openOrganization';
import { getRelativeDate } from '../../../test/server/challengeFixtures';
import { DownloadError } from '../../services/FileSharing';

describe('the builder', () => {
  test('requests the chosen metrics, period, grouping and format', async () => {
    const app = await openOrganization('Reports');

    await app.press('CSV', 'radio');
    await app.press('Week', 'radio');
    await app.press('Last 7 days', 'radio');
    await app.press('Top members', 'checkbox');
    await app.press('Generate report');

    await screen.findByText('Your report is ready.');
    expect(app.server.findRequests('post', '/reports')[0]?.body).toEqual({
      metrics: ['participationRate', 'activeMembers', 'totals'],
      from: getRelativeDate(-6),
      to: getRelativeDate(0),
      groupBy: 'week',
      format: 'csv',
    });
  });

  test('opens the file in the share sheet', async () => {
    const app = await openOrganization('Reports');

    await app.press('Generate report');

    await screen.findByText('Your report is ready.');
    expect(app.services.fileSharing.shareRemoteFile).toHaveBeenCalledWith({
      url: 'https://api.example.com/reports/report-1/file',
      accessToken: await app.runtime.api.getAccessToken(),
      fileName: 'report.pdf',
      mimeType: 'application/pdf',
    });
  });

  test.each([
    [
      'an inverted range',
      /^To:/,
      -40,
      'The end date can’t be before the start date.',
    ],
    [
      'an oversized range',
      /^From:/,
      -366,
      'Choose a period of at most 366 days.',
    ],
  ])(
    'refuses %s with an inline error',
    async (_name, field, dayOffset, expected) => {
      const app = await openOrganization('Reports');

      await app.press(field);
      await pickDate(getRelativeDate(dayOffset));
      await app.press('Generate report');

      expect(await screen.findByText(expected)).toBeOnTheScreen();
      expect(app.server.administration.reports.items).toEqual([]);
    },
  );

  test('requires a metric', async () => {
    const app = await openOrganization('Reports');

    for (const checkbox of await screen.findAllByRole('checkbox')) {
      await app.user.press(checkbox);
    }
    await app.press('Generate report');

    expect(
      await screen.findByText('Choose at least one thing to include.'),
    ).toBeOnTheScreen();
  });

  test('can generate again after a failure', async () => {
    const app = await openOrganization('Reports');
    app.server.isReachable = false;
    await app.press('Generate report');
    await screen.findByText(/reach Tallywell/);
    app.server.isReachable = true;

    await app.press('Generate report');

    expect(await screen.findByText('Your report is ready.')).toBeOnTheScreen();
  });

  test('retries a failed download without generating a second report', async () => {
    const app = await openOrganization('Reports');
    app.services.fileSharing.shareRemoteFile.mockRejectedValueOnce(
      new DownloadError(503),
    );
    await app.press('Generate report');

    await app.press('Retry');

    await screen.findByText('Your report is ready.');
    expect(app.server.administration.reports.items).toHaveLength(1);
  });
});

describe('the history', () => {
  async function openHistory() {
    const app = await openOrganization('Reports', ({ server }) =>
      server.administration.reports.add(),
    );
    await app.press('Recent reports');
    return app;
  }

  test('shares an earlier report', async () => {
    const app = await openHistory();

    await app.press(/^Share PDF by team/);

    await waitFor(() =>
      expect(app.services.fileSharing.shareRemoteFile).toHaveBeenCalledWith(
        expect.objectContaining({ fileName: 'report.pdf' }),
      ),
    );
  });

  test('shows an error for an expired report', async () => {
    const app = await openHistory();
    app.services.fileSharing.shareRemoteFile.mockRejectedValue(
      new DownloadError(404),
    );

    await app.press(/^Share PDF by team/);

    expect(
      await screen.findByText('That report has expired. Generate it again.'),
    ).toBeOnTheScreen();
  });
});
