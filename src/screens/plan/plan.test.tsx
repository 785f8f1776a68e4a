import { screen } from '@testing-library/react-native';
import { openOrganization } from '../../../test/openOrganization';
import { renderApp } from '../../../test/renderApp';
import { BillingError, type Billing } from '../../services/Billing';
import { createInvoiceBilling } from '../../services/invoiceBilling';

function openPlan(overrides: Partial<Billing> = {}) {
  return openOrganization(undefined, ({ services }) => {
    services.createBilling = planApi => ({
      ...createInvoiceBilling(planApi),
      ...overrides,
    });
  });
}

test('opening the plan shows a status that changed since the app started', async () => {
  const app = await renderApp({ role: 'hr' });
  await app.press('Profile', 'tab');
  app.server.accounts.me.organization!.planStatus = 'active';

  await app.press(/^Organization/);

  expect(await screen.findByText(/^Paid until/)).toBeVisible();
});

test('Subscribe confirms the request for an invoice', async () => {
  const app = await openPlan();

  await app.press('Subscribe');

  expect(await screen.findByText(/will e-mail you an invoice/)).toBeVisible();
});

test('a refused purchase is explained', async () => {
  const app = await openPlan({
    purchase: () => Promise.reject(new BillingError('refused')),
  });

  await app.press('Subscribe');

  expect(await screen.findByRole('alert')).toHaveTextContent(/declined/);
});

test('Restore shows a subscription that the operator extended', async () => {
  const app = await openPlan({ status: async () => 'trial' });
  app.server.accounts.me.organization!.planStatus = 'active';

  await app.press('Restore');

  expect(await screen.findByText(/^Paid until/)).toBeVisible();
});

test('Restore reports a missing subscription', async () => {
  const app = await openPlan();

  await app.press('Restore');

  expect(await screen.findByText(/no paid subscription/)).toBeOnTheScreen();
});
