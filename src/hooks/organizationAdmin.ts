import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  deleteOrganization,
  fetchOverview,
  fetchTimeZones,
  updateOrganization,
  type Organization,
  type OrganizationChanges,
  type OrganizationOverview,
} from '../api/organizationAdmin';
import { queryKeys } from '../api/queryKeys';
import { useInvalidatingMutation, type Mutation } from './invalidatingMutation';
import { useApi } from './runtime';

export function useOverviewQuery(): UseQueryResult<OrganizationOverview> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.organizationOverview,
    queryFn: () => fetchOverview(api),
  });
}

export function useTimeZonesQuery(): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.timeZones,
    queryFn: () => fetchTimeZones(api),
  });
}

export function useUpdateOrganizationMutation(): Mutation<
  OrganizationChanges,
  Organization
> {
  return useInvalidatingMutation(updateOrganization);
}

export function useDeleteOrganizationMutation(): Mutation<void> {
  return useInvalidatingMutation(deleteOrganization);
}
