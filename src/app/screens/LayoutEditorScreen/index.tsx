import type { ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useSeatingPlan } from '../../queries/useSeatingPlan';
import { LayoutEditor } from './LayoutEditor';

export const LayoutEditorScreen = ({ route }: ScreenProps<'LayoutEditor'>): ReactNode => (
  <Screen title="Room layout" subtitle="The front of the room is at the top">
    <QueryContent query={useSeatingPlan(route.params.sectionId)}>{(plan) => <LayoutEditor plan={plan} />}</QueryContent>
  </Screen>
);
