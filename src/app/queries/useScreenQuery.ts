import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

/** A query that is idle while its screen is covered and refetches when the screen regains focus. */
export const useScreenQuery = <Data>(queryKey: QueryKey, queryFn: () => Promise<Data>): UseQueryResult<Data> =>
  useQuery({ queryKey, queryFn, enabled: useIsFocused() });
