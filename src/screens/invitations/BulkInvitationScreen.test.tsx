import { screen } from '@testing-library/react-native';
import { openOrganization } from '../../../test/openOrganization';
import type { TestApp } from '../../../test/renderApp';
import { createFieldProblem } from '../../../test/server/Router';
import type { PickedFile } from '../../services/FilePicker';

const LIST = 'one@example.com,Finance\nnot an address\ntwo@example.com';

async function openBulkInvitation() {
  const app = await openOrganization('Invites');
  await app.press(/^Invite by e-mail/);
  return app;
}

async function reviewText(app: TestApp, text: string) {
  await app.fill('E-mail addresses', text);
  await app.press('Review');
}

async function pickFile(app: TestApp, fields: Partial<PickedFile> = {}) {
  app.services.filePicker.pickCsvFile.mockResolvedValue({
    name: 'staff.csv',
    sizeInBytes: 60,
    readText: async () => LIST,
    ...fields,
  });
  await app.press('Pick a CSV file');
}

describe('pasted addresses', () => {
  test('are previewed with errors by row and the teams to create', async () => {
    await reviewText(await openBulkInvitation(), LIST);

    await screen.findByRole('heading', { name: '2 invitations ready' });
    expect(screen.getByText('Row 2')).toBeOnTheScreen();
    expect(
      screen.getByText('“not an address” is not an e-mail address.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', { name: 'Teams to be created' }),
    ).toBeOnTheScreen();
  });

  test('are sent from the preview', async () => {
    const app = await openBulkInvitation();
    await reviewText(app, LIST);

    await app.press('Send 2 invitations');

    await screen.findByRole('heading', { name: '2 invitations sent' });
    expect(app.server.findRequests('post', '/invitations')).toMatchObject([
      { body: { text: LIST } },
    ]);
  });

  test('are kept after going back from the preview', async () => {
    const app = await openBulkInvitation();
    await reviewText(app, 'not an address');
    await screen.findByRole('heading', { name: 'Nobody to invite yet' });

    await app.press('Back');

    expect(screen.getByLabelText('E-mail addresses')).toHaveDisplayValue(
      'not an address',
    );
  });

  test('are required', async () => {
    await reviewText(await openBulkInvitation(), '  ');

    expect(
      screen.getByText('Paste at least one address, or pick a file.'),
    ).toBeOnTheScreen();
  });

  test('cannot be sent above the plan’s daily limit', async () => {
    const addresses = Array.from(
      { length: 501 },
      (_, index) => `person${index}@example.com`,
    );

    await reviewText(await openBulkInvitation(), addresses.join('\n'));

    await screen.findByText(/Your plan allows 500 invitations a day/);
    expect(
      screen.queryByRole('button', { name: /^Send/ }),
    ).not.toBeOnTheScreen();
  });

  test('can be sent again after a failure', async () => {
    const app = await openBulkInvitation();
    await reviewText(app, LIST);
    await screen.findByRole('heading', { name: '2 invitations ready' });
    app.server.isReachable = false;
    await app.press('Send 2 invitations');
    await screen.findByText(/reach Tallywell/);
    app.server.isReachable = true;

    await app.press('Send 2 invitations');

    expect(
      await screen.findByRole('heading', { name: '2 invitations sent' }),
    ).toBeOnTheScreen();
  });
});

describe('a file', () => {
  test('is previewed once it is picked', async () => {
    await pickFile(await openBulkInvitation());

    expect(
      await screen.findByRole('heading', { name: '2 invitations ready' }),
    ).toBeOnTheScreen();
  });

  test('is refused when it is too large', async () => {
    await pickFile(await openBulkInvitation(), { sizeInBytes: 5_000_000 });

    expect(
      await screen.findByText(/staff.csv is larger than 3 MB/),
    ).toBeOnTheScreen();
  });

  test('that cannot be read shows an error', async () => {
    await pickFile(await openBulkInvitation(), {
      readText: () => Promise.reject(new Error('ENOENT')),
    });

    expect(
      await screen.findByText(/That file couldn’t be opened/),
    ).toBeOnTheScreen();
  });

  test('that the server refuses shows the cause', async () => {
    const app = await openBulkInvitation();
    app.server.route('post', '/invitations/preview', () => {
      throw createFieldProblem('text', 'Save the file as CSV UTF-8.');
    });

    await pickFile(app);

    expect(
      await screen.findByText('Save the file as CSV UTF-8.'),
    ).toBeOnTheScreen();
  });
});

test('revokes sent invitations on confirmation', async () => {
  const app = await openBulkInvitation();
  app.server.administration.invitationBatches.add({ invitationCount: 50 });

  await app.press('Sent invitations');
  await app.press(/^Revoke 50 invitations/);
  await app.press('Revoke invitations');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});
