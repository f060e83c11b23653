import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RISK_FLAG_NAMES, type RiskFlag } from '../../entities/standing';
import { usePalette } from '../contexts/PaletteContext';
import { AppText } from './AppText';

const APPEARANCES = { atRisk: { Icon: TriangleAlert, tone: 'warning' }, over: { Icon: Flag, tone: 'error' } } as const;

export const RiskFlagLabel = ({ flag }: { flag: RiskFlag }): ReactNode => {
  const palette = usePalette();
  if (flag === 'none') return null;
  const { Icon, tone } = APPEARANCES[flag];
  return (
    <View style={styles.label}>
      <Icon size={14} color={palette[tone]} />
      <AppText variant="label" tone={tone}>
        {RISK_FLAG_NAMES[flag]}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({ label: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
