import type { Schema } from '../api/types';

export type PlanStatus = Schema<'PlanStatus'>;

/** `requested` means that the plan changes only once an invoice is paid. */
export type PurchaseOutcome = 'subscribed' | 'requested';

export interface Billing {
  status(): Promise<PlanStatus>;
  purchase(): Promise<PurchaseOutcome>;
  /** Applies a subscription that is already paid for, and returns the status. */
  restore(): Promise<PlanStatus>;
}

/** The server calls that a `Billing` can make, for the caller's organization. */
export interface PlanApi {
  fetchOrganization(): Promise<{ id: string; planStatus: PlanStatus }>;
  requestSubscription(): Promise<void>;
}

export class BillingError extends Error {
  override readonly name = 'BillingError';

  constructor(readonly reason: 'refused' | 'timeout') {
    super(`The billing operation failed: ${reason}`);
  }
}
