import {
  BillingError,
  type Billing,
  type PlanApi,
} from '../../src/services/Billing';
import { createInvoiceBilling } from '../../src/services/invoiceBilling';

/** Returns a factory of a `Billing` whose purchases the control server settles. */
export function createFakeBillingFactory(
  controlUrl: string,
): (planApi: PlanApi) => Billing {
  return planApi => {
    const { status } = createInvoiceBilling(planApi);

    async function callStore(operation: 'purchase' | 'restore'): Promise<void> {
      const { id } = await planApi.fetchOrganization();
      const response = await fetch(
        `${controlUrl}/store/${operation}?organizationId=${id}`,
        { method: 'POST' },
      );
      if (!response.ok) {
        throw new BillingError('refused');
      }
    }

    return {
      status,
      async purchase() {
        await callStore('purchase');
        return 'subscribed';
      },
      async restore() {
        await callStore('restore');
        return status();
      },
    };
  };
}
