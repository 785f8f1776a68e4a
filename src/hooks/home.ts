import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchHome, type Home } from '../api/home';
import { queryKeys } from '../api/queryKeys';
import { useApi } from './runtime';

export function useHomeQuery(): UseQueryResult<Home> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.home,
    queryFn: () => fetchHome(api),
    subscribed: useIsFocused(),
  });
}
