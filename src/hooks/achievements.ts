import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchAchievements, type Achievements } from '../api/achievements';
import { queryKeys } from '../api/queryKeys';
import { useApi } from './runtime';

export function useAchievementsQuery(): UseQueryResult<Achievements> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.achievements,
    queryFn: () => fetchAchievements(api),
    subscribed: useIsFocused(),
  });
}
