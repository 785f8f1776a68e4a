import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createPlanApi } from '../api/plan';
import { queryKeys } from '../api/queryKeys';
import {
  BillingError,
  type Billing,
  type PlanStatus,
  type PurchaseOutcome,
} from '../services/Billing';
import { useRuntime } from './runtime';

export const BILLING_TIMEOUT_MS = 10_000;

function limitDuration<Result>(operation: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BillingError('timeout')),
      BILLING_TIMEOUT_MS,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function useBillingMutation<Result>(
  runOperation: (billing: Billing) => Promise<Result>,
): UseMutationResult<Result, Error, void> {
  const { api, queryClient, services } = useRuntime();
  return useMutation({
    mutationFn: () =>
      limitDuration(runOperation(services.createBilling(createPlanApi(api)))),
    // The screens show the server's plan, whatever `Billing` returns.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.me }),
  });
}

export function usePurchaseMutation(): UseMutationResult<
  PurchaseOutcome,
  Error,
  void
> {
  return useBillingMutation(billing => billing.purchase());
}

export function useRestorePurchaseMutation(): UseMutationResult<
  PlanStatus,
  Error,
  void
> {
  return useBillingMutation(billing => billing.restore());
}
