import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { BillingError, type Billing } from '../../services/Billing';
import { createInvoiceBilling } from '../../services/invoiceBilling';

async function openPlan(overrides: Partial<Billing> = {}) {
  const app = await renderApp({ role: 'hr' });
  app.services.createBilling = planApi => ({
    ...createInvoiceBilling(planApi),
    ...overrides,
  });
  await app.press('Profile', 'tab');
  await app.press(/^Organization/);
  return app;
}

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
  const app = await openPlan();
  app.server.accounts.me.organization!.planStatus = 'active';

  await app.press('Restore');

  expect(await screen.findByText(/^Paid until/)).toBeVisible();
});

test('Restore reports a missing subscription', async () => {
  const app = await openPlan();

  await app.press('Restore');

  expect(await screen.findByText(/no paid subscription/)).toBeOnTheScreen();
});
