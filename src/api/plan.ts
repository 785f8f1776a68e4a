import type { PlanApi } from '../services/Billing';
import type { ApiClient } from './client';
import { fetchMe } from './me';

export function createPlanApi(api: ApiClient): PlanApi {
  return {
    async fetchOrganization() {
      const { organization } = await fetchMe(api);
      if (!organization) {
        throw new Error('The account has no organization, so it has no plan');
      }
      return organization;
    },
    async requestSubscription() {
      await api.post('/subscription-requests');
    },
  };
}
