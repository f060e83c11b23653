import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { MIN_TOUCH_SIZE } from '../styles/metrics';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export type TextFieldProps = FieldFrameProps &
  Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput>; trailing?: ReactNode };

/** Props for identifiers, addresses and secrets, which the keyboard must not alter. */
export const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export const TextField = ({ label, hint, errorMessage, trailing, ...inputProps }: TextFieldProps): ReactNode => {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const lineColor = isFocused ? palette.accent : palette.secondary;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View style={[styles.underline, { borderColor: errorMessage ? palette.error : lineColor }]}>
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={palette.secondary}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: palette.text }]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  underline: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    flex: 1,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: 16,
  },
  multiline: { minHeight: 170, paddingVertical: 10, verticalAlign: 'top' },
});
