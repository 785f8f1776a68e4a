import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';

/** Reads a value from a device service, and again whenever the member returns to the app. */
export function useDeviceQuery<Data>(
  name: string,
  readValue: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: queryKeys.device(name),
    queryFn: readValue,
    staleTime: 0,
    networkMode: 'always',
    meta: { isTransient: true },
  });
}
