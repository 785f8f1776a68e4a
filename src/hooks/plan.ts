import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createPlanApi } from '../api/plan';
import { queryKeys } from '../api/queryKeys';
import {
  BillingError,
  type Billing,
  type PlanStatus,
  type PurchaseOutcome,
} from '../services/Billing';
import { useDeviceQuery } from './deviceQuery';
import type { Mutation } from './invalidatingMutation';
import { useMembership } from './me';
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

function useBilling(): Billing {
  const { api, services } = useRuntime();
  return services.createBilling(createPlanApi(api));
}

/** Reloads the account when `Billing` reports another plan status, as after an invoice is paid. */
export function usePlanStatusCheck(): void {
  const billing = useBilling();
  const queryClient = useQueryClient();
  const { planStatus } = useMembership().organization;
  const { data: billingStatus } = useDeviceQuery('planStatus', () =>
    billing.status(),
  );
  useEffect(() => {
    if (billingStatus !== undefined && billingStatus !== planStatus) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.me });
    }
  }, [billingStatus, planStatus, queryClient]);
}

function useBillingMutation<Result>(
  runOperation: (billing: Billing) => Promise<Result>,
): Mutation<void, Result> {
  const billing = useBilling();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => limitDuration(runOperation(billing)),
    // The screens show the server's plan, whatever `Billing` returns.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.me }),
  });
}

export function usePurchaseMutation(): Mutation<void, PurchaseOutcome> {
  return useBillingMutation(billing => billing.purchase());
}

export function useRestorePurchaseMutation(): Mutation<void, PlanStatus> {
  return useBillingMutation(billing => billing.restore());
}
