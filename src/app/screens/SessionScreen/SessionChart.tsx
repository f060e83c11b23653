import { type ReactNode, useCallback, useRef, useState } from 'react';

import type { StudentId } from '../../../entities/ids';
import { isOpenSession } from '../../../entities/session';
import { formatStudentList } from '../../../entities/student';
import { Banner } from '../../components/Banner';
import { MarkDetailSheet } from '../../components/MarkDetailSheet';
import type { ChartCache } from '../../queries/createChartCache';
import { useSeatTap } from '../../queries/useSeatTap';
import { ChartGrid, type ChartGridHandle } from './ChartGrid';
import { ClosedSessionBar } from './ClosedSessionBar';
import { CountsBar } from './CountsBar';
import { LastActionBar } from './LastActionBar';
import { OpenSessionBar } from './OpenSessionBar';
import { StudentSearchSheet } from './StudentSearchSheet';

type Props = { cache: ChartCache; isSearching: boolean; onCloseSearch: () => void };

const MAX_NAMED_FAILURES = 3;

export const SessionChart = ({ cache, isSearching, onCloseSearch }: Props): ReactNode => {
  const { session } = cache.chart;
  const isOpen = isOpenSession(session);
  const gridRef = useRef<ChartGridHandle>(null);
  const { tapSeat, failedStudents, clearFailures } = useSeatTap(session.id);
  const [detailStudentId, setDetailStudentId] = useState<StudentId | null>(null);
  const [hasIgnoredTap, setHasIgnoredTap] = useState(false);
  const ignoreTap = useCallback(() => setHasIgnoredTap(true), []);

  return (
    <>
      <CountsBar cache={cache} onUnmarkedPress={() => gridRef.current?.revealNextUnmarked()} />
      <ChartGrid ref={gridRef} cache={cache} onTap={isOpen ? tapSeat : ignoreTap} onShowDetail={setDetailStudentId} />
      {failedStudents.length > 0 && (
        <Banner
          tone="error"
          message={`The mark for ${formatStudentList(failedStudents, MAX_NAMED_FAILURES)} could not be saved. Tap the seat again.`}
          action={{ label: 'Dismiss', onPress: clearFailures }}
        />
      )}
      {isOpen ? (
        <>
          <LastActionBar cache={cache} />
          <OpenSessionBar cache={cache} />
        </>
      ) : (
        <ClosedSessionBar
          sessionId={session.id}
          hasIgnoredTap={hasIgnoredTap}
          onReopened={() => setHasIgnoredTap(false)}
        />
      )}
      {isSearching && (
        <StudentSearchSheet
          cache={cache}
          onSelect={(studentId) => gridRef.current?.revealStudent(studentId)}
          onClose={onCloseSearch}
        />
      )}
      {detailStudentId && (
        <MarkDetailSheet
          markKey={{ sessionId: session.id, studentId: detailStudentId }}
          onClose={() => setDetailStudentId(null)}
        />
      )}
    </>
  );
};
