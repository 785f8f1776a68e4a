import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';

/** Reads a system setting, and again whenever the member returns to the app. */
export function useDeviceQuery<Data>(
  name: string,
  readSetting: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: queryKeys.device(name),
    queryFn: readSetting,
    staleTime: 0,
    networkMode: 'always',
    meta: { isTransient: true },
  });
}
