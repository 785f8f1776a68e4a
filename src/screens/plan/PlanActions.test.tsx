import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  createTestEnvironment,
  createTestRuntime,
} from '../../../test/createTestRuntime';
import { BILLING_TIMEOUT_MS } from '../../hooks/plan';
import { RuntimeContext } from '../../hooks/runtime';
import { createInvoiceBilling } from '../../services/invoiceBilling';
import { PlanActions } from './PlanActions';

jest.useFakeTimers();

test('a slow purchase shows progress and then an error', async () => {
  const runtime = createTestRuntime(createTestEnvironment());
  runtime.services.createBilling = planApi => ({
    ...createInvoiceBilling(planApi),
    purchase: () => new Promise(() => undefined),
  });
  render(
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <PlanActions purchaseLabel="Subscribe" isMainAction />
      </QueryClientProvider>
    </RuntimeContext>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Subscribe' }));
  await screen.findByRole('button', { name: 'Subscribe', busy: true });
  act(() => jest.advanceTimersByTime(BILLING_TIMEOUT_MS));

  expect(await screen.findByRole('alert')).toHaveTextContent(/took too long/);
});
