import { useIsFocused, useRoute } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

/**
 * A query that is idle while its screen is covered and refetches when the screen regains focus. Its key is scoped to
 * the screen, so a new screen never starts from the stale data of a covered one.
 */
export const useScreenQuery = <Data>(queryKey: QueryKey, queryFn: () => Promise<Data>): UseQueryResult<Data> =>
  useQuery({ queryKey: [...queryKey, useRoute().key], queryFn, enabled: useIsFocused() });
