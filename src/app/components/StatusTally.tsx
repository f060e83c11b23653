import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusTotals } from '../../entities/standing';
import { formatStatusTotals, MARKED_STATUSES, type MarkedStatus } from '../../entities/status';
import { MAX_BAR_FONT_SCALE } from '../styles/metrics';
import { AppText } from './AppText';
import { StatusBadge } from './StatusBadge';

const TallyEntry = memo(({ status, count }: { status: MarkedStatus; count: number }) => (
  <View style={styles.entry}>
    <StatusBadge status={status} />
    <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="small">
      {count}
    </AppText>
  </View>
));

export const StatusTally = ({ totals }: { totals: StatusTotals }): ReactNode => (
  <View accessible role="group" aria-label={formatStatusTotals(totals)} style={styles.tally}>
    {MARKED_STATUSES.map((status) => (
      <TallyEntry key={status} status={status} count={totals[status]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  tally: { flexGrow: 1, maxWidth: 280, flexDirection: 'row', gap: 4 },
  entry: { flexGrow: 1, minWidth: 44, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
