import type { ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useSeatingPlan } from '../../queries/useSeatingPlan';
import { SeatingEditor } from './SeatingEditor';

export const SeatingScreen = ({ route }: ScreenProps<'Seating'>): ReactNode => (
  <Screen title="Seating" subtitle="Changes are saved as you go">
    <QueryContent query={useSeatingPlan(route.params.sectionId)}>
      {(plan) => <SeatingEditor plan={plan} />}
    </QueryContent>
  </Screen>
);
