import type { Billing, PlanApi, PlanStatus } from './Billing';

/** Organizations pay by invoice, and the operator then extends their plan. */
export function createInvoiceBilling(planApi: PlanApi): Billing {
  async function fetchStatus(): Promise<PlanStatus> {
    return (await planApi.fetchOrganization()).planStatus;
  }
  return {
    status: fetchStatus,
    restore: fetchStatus,
    async purchase() {
      await planApi.requestSubscription();
      return 'requested';
    },
  };
}
