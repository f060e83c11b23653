import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { BusyIndicator } from './BusyIndicator';
import { FailureState } from './FailureState';

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Renders the loading and failure states of `query`, or `children` with its data. */
export const QueryContent = <Data,>({ query, children }: Props<Data>): ReactNode => {
  const { data, isError, refetch } = query;
  if (data === undefined) {
    if (!isError) return <BusyIndicator />;
    return (
      <FailureState title="This could not be loaded" message="Your records have not been changed." onRetry={refetch} />
    );
  }
  return (
    <>
      {isError && (
        <Banner
          tone="error"
          message="This could not be refreshed and may be out of date."
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {children(data)}
    </>
  );
};
