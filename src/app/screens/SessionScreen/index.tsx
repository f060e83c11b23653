import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { formatSectionTitle } from '../../../entities/section';
import { formatShortDate, formatTime } from '../../../entities/time';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useChart } from '../../queries/useChart';
import { useSettings } from '../../queries/useSettings';
import { SessionChart } from './SessionChart';
import { SessionMenu } from './SessionMenu';

export const SessionScreen = ({ route }: ScreenProps<'Session'>): ReactNode => {
  const query = useChart(route.params.sessionId);
  const { clock } = useSettings();
  const [sheet, setSheet] = useState<'search' | 'menu' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const chart = query.data?.chart;

  return (
    <Screen
      title={chart ? formatSectionTitle(chart) : 'Session'}
      subtitle={
        chart && `${formatShortDate(chart.session.date)} · started ${formatTime(chart.session.startedAt, clock)}`
      }
      actions={[
        { icon: Search, accessibilityLabel: 'Find a student', onPress: () => setSheet('search') },
        { icon: EllipsisVertical, accessibilityLabel: 'Session options', onPress: () => setSheet('menu') },
      ]}
    >
      {chart && <SessionMenu chart={chart} isOpen={sheet === 'menu'} onClose={closeSheet} />}
      <QueryContent query={query}>
        {(cache) => <SessionChart cache={cache} isSearching={sheet === 'search'} onCloseSearch={closeSheet} />}
      </QueryContent>
    </Screen>
  );
};
