import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_GRID_SIZE } from '../../../entities/layout';
import { parseGridSize } from '../../../entities/layoutEditing';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';

type Props = { label: 'Rows' | 'Columns'; text: string; onChangeText: (text: string) => void };

export const SizeStepper = ({ label, text, onChangeText }: Props): ReactNode => {
  const size = parseGridSize(text);
  const stepSize = (step: number): void =>
    onChangeText(String(Math.max(1, Math.min(MAX_GRID_SIZE, (Number(text) || 0) + step))));

  return (
    <View style={styles.stepper}>
      <TextField
        label={label}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={2}
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
        errorMessage={size === null ? `Enter 1 to ${MAX_GRID_SIZE}` : undefined}
        trailing={
          <>
            <IconButton
              icon={Minus}
              accessibilityLabel={`Fewer ${label.toLowerCase()}`}
              isDisabled={size === 1}
              onPress={() => stepSize(-1)}
            />
            <IconButton
              icon={Plus}
              accessibilityLabel={`More ${label.toLowerCase()}`}
              isDisabled={size === MAX_GRID_SIZE}
              onPress={() => stepSize(1)}
            />
          </>
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({ stepper: { flex: 1 } });
