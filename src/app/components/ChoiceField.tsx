import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { type ChoiceProps, ChoiceSheet, type ChoiceValue } from './sheets/ChoiceSheet';
import { Touchable } from './Touchable';

type Props<Value extends ChoiceValue> = FieldFrameProps & ChoiceProps<Value> & { placeholder?: string };

export const ChoiceField = <Value extends ChoiceValue>({
  label,
  hint,
  errorMessage,
  placeholder = 'Choose',
  ...choiceProps
}: Props<Value>): ReactNode => {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choiceProps.choices.find((choice) => choice.value === choiceProps.value)?.label;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <Touchable
        accessibilityLabel={`${label}: ${selectedLabel ?? placeholder}`}
        onPress={() => setIsOpen(true)}
        style={[styles.control, { borderColor: errorMessage ? palette.error : palette.secondary }]}
      >
        <AppText tone={selectedLabel ? 'text' : 'secondary'} style={styles.value}>
          {selectedLabel ?? placeholder}
        </AppText>
        <ChevronDown size={20} color={palette.text} />
      </Touchable>
      {isOpen && <ChoiceSheet {...choiceProps} title={label} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: 8, borderBottomWidth: 1 },
  value: { flex: 1, paddingVertical: 8 },
});
