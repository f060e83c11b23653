import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSessionStart, isOpenSession } from '../../../../entities/session';
import { formatStatusTotals } from '../../../../entities/status';
import type { SessionSummary } from '../../../../usecases/sessionService';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { StatusTally } from '../../../components/StatusTally';
import { useStackNavigation } from '../../../navigation/routes';
import { useSettings } from '../../../queries/useSettings';

export const SessionRow = ({ summary: { session, counts } }: { summary: SessionSummary }): ReactNode => {
  const navigation = useStackNavigation();
  const { clock } = useSettings();
  const isOpen = isOpenSession(session);
  const title = `${formatSessionStart(session, clock)}${isOpen ? ' · Open' : ''}`;
  const unmarked = `${counts.Unmarked} unmarked`;

  return (
    <ListRow
      title={title}
      titleTone={isOpen ? 'accent' : 'text'}
      accessibilityLabel={`${title}, ${formatStatusTotals(counts)}, ${unmarked}`}
      onPress={() => navigation.navigate('Session', { sessionId: session.id })}
    >
      <View style={styles.counts}>
        <View style={styles.tally}>
          <StatusTally totals={counts} />
        </View>
        {counts.Unmarked > 0 && (
          <AppText variant="caption" tone="secondary">
            {unmarked}
          </AppText>
        )}
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: 4 },
  tally: { width: 230 },
});
