import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRate, RISK_FLAG_NAMES, type Standing, type StudentStanding } from '../../../../entities/standing';
import { sortStandings, type StandingOrder, type StandingSortKey } from '../../../../entities/standingOrder';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RiskFlagLabel } from '../../../components/RiskFlagLabel';
import { ScrollList } from '../../../components/ScrollContent';
import { Touchable } from '../../../components/Touchable';
import { useStackNavigation } from '../../../navigation/routes';
import { GUTTER } from '../../../styles/metrics';

type Column = { key: StandingSortKey; heading: string; name: string };

const NAME_COLUMN: Column = { key: 'name', heading: 'Student', name: 'name' };
const VALUE_COLUMNS: (Column & { formatValue: (standing: Standing) => string | number })[] = [
  { key: 'rate', heading: 'Rate', name: 'rate', formatValue: formatRate },
  { key: 'lates', heading: 'Late', name: 'lates', formatValue: ({ totals }) => totals.L },
  { key: 'absences', heading: 'Abs.', name: 'absences', formatValue: ({ totals }) => totals.A },
  {
    key: 'effectiveAbsences',
    heading: 'Eff. abs.',
    name: 'effective absences',
    formatValue: (standing) => standing.effectiveAbsences,
  },
];

/** The value columns have a fixed width, which this text scale still fits. */
const MAX_VALUE_FONT_SCALE = 1.2;

const StandingRow = ({ standing }: { standing: StudentStanding }): ReactNode => {
  const navigation = useStackNavigation();
  const { student, flag } = standing;
  const spokenValues = VALUE_COLUMNS.map(({ name, formatValue }) => `${name} ${formatValue(standing)}`);
  return (
    <ListRow
      title={student.fullName}
      accessibilityLabel={[student.fullName, ...spokenValues, RISK_FLAG_NAMES[flag]].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('StudentHistory', { studentId: student.id })}
      trailing={
        <View style={styles.values}>
          {VALUE_COLUMNS.map(({ key, formatValue }) => (
            <View key={key} style={styles.valueColumn}>
              <AppText variant="small" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
                {formatValue(standing)}
              </AppText>
            </View>
          ))}
        </View>
      }
    >
      <RiskFlagLabel flag={flag} />
    </ListRow>
  );
};

export const StandingTable = ({
  standings,
  notice,
}: {
  standings: StudentStanding[];
  notice: ReactNode;
}): ReactNode => {
  const [order, setOrder] = useState<StandingOrder>({ key: 'name', isDescending: false });

  const renderHeading = ({ key, heading, name }: Column): ReactNode => {
    const isSorted = key === order.key;
    // The first tap on a value column puts the worst attendance first.
    const isDescending = isSorted ? !order.isDescending : key !== 'name' && key !== 'rate';
    return (
      <Touchable
        key={key}
        accessibilityLabel={`Sort by ${name}`}
        onPress={() => setOrder({ key, isDescending })}
        style={key === 'name' ? styles.nameColumn : styles.valueColumn}
      >
        <AppText
          variant="label"
          tone={isSorted ? 'accent' : 'secondary'}
          maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
          style={styles.heading}
        >
          {isSorted ? `${heading} ${order.isDescending ? '↓' : '↑'}` : heading}
        </AppText>
      </Touchable>
    );
  };

  return (
    <ScrollList
      data={sortStandings(standings, order)}
      keyExtractor={({ student }) => student.id}
      ListHeaderComponent={
        <>
          {notice}
          <View style={styles.headings}>{[NAME_COLUMN, ...VALUE_COLUMNS].map(renderHeading)}</View>
        </>
      }
      renderItem={({ item }) => <StandingRow standing={item} />}
    />
  );
};

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', marginHorizontal: GUTTER, marginTop: 4 },
  heading: { textAlign: 'right' },
  nameColumn: { flex: 1, alignItems: 'flex-start' },
  values: { flexDirection: 'row' },
  valueColumn: { width: 44, alignItems: 'flex-end' },
});
