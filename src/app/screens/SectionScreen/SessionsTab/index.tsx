import { type ReactNode, useState } from 'react';

import type { SectionId } from '../../../../entities/ids';
import { formatCount } from '../../../../entities/text';
import { Banner } from '../../../components/Banner';
import { QueryContent } from '../../../components/QueryContent';
import { ScrollList } from '../../../components/ScrollContent';
import { useSessionSummaries } from '../../../queries/useSessions';
import { NextStep } from './NextStep';
import { PastSessionSheet } from './PastSessionSheet';
import { SessionRow } from './SessionRow';

export const SessionsTab = ({ sectionId }: { sectionId: SectionId }): ReactNode => {
  const query = useSessionSummaries(sectionId);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: 'Add a past session', onPress: () => setIsAdding(true) };

  return (
    <QueryContent query={query}>
      {(summaries) => (
        <>
          {summaries.length === 0 ? (
            <NextStep sectionId={sectionId} addPastSessionAction={addAction} />
          ) : (
            <>
              <Banner tone="secondary" message={formatCount(summaries.length, 'session')} action={addAction} />
              <ScrollList
                data={summaries}
                keyExtractor={({ session }) => session.id}
                renderItem={({ item }) => <SessionRow summary={item} />}
              />
            </>
          )}
          {isAdding && (
            <PastSessionSheet
              sectionId={sectionId}
              latestSession={summaries[0]?.session}
              onClose={() => setIsAdding(false)}
            />
          )}
        </>
      )}
    </QueryContent>
  );
};
