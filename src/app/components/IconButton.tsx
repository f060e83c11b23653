import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { Touchable } from './Touchable';

type Props = { icon: LucideIcon; accessibilityLabel: string; onPress: () => unknown; isDisabled?: boolean };

export const IconButton = ({ icon: Icon, accessibilityLabel, onPress, isDisabled }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon size={22} strokeWidth={1.75} color={palette.text} />
    </Touchable>
  );
};

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
