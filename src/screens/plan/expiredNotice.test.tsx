import { screen } from '@testing-library/react-native';
import type { TestEnvironment } from '../../../test/createTestRuntime';
import { openOrganization } from '../../../test/openOrganization';
import { renderApp } from '../../../test/renderApp';

const HR_NOTICE = /nobody can create or join challenges/;

function expirePlan({ server }: TestEnvironment) {
  server.accounts.me.organization!.planStatus = 'expired';
}

async function openTemplates() {
  const app = await renderApp({ role: 'hr', prepare: expirePlan });
  await app.press('Browse', 'tab');
  await app.press('New challenge');
  await screen.findByRole('button', { name: /Lights Out/ });
  return app;
}

test('Home refers a member to their HR admin', async () => {
  await renderApp({ prepare: expirePlan });

  expect(await screen.findByText(/Ask your HR admin to renew/)).toBeVisible();
});

test('the templates show the notice', async () => {
  await openTemplates();

  expect(screen.getByText(HR_NOTICE)).toBeVisible();
});

test('the editor shows the notice', async () => {
  const app = await openTemplates();

  await app.press(/Lights Out/);

  await screen.findByRole('button', { name: 'Publish' });
  expect(screen.getByText(HR_NOTICE)).toBeVisible();
});

test('the bulk invitation shows the notice', async () => {
  const app = await openOrganization('Invites', expirePlan);

  await app.press(/^Invite by e-mail/);

  await screen.findByLabelText('E-mail addresses');
  expect(screen.getByText(HR_NOTICE)).toBeVisible();
});
