import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import type { TextTone } from '../styles/palette';

type Props = TextProps & { variant?: Exclude<keyof typeof styles, 'base'>; tone?: TextTone };

export const AppText = ({ variant = 'body', tone = 'text', style, ...props }: Props): ReactNode => {
  const color = usePalette()[tone];
  return <Text {...props} style={[styles.base, styles[variant], { color }, style]} />;
};

const styles = StyleSheet.create({
  // textAlign keeps right-to-left names aligned with the rest of their list.
  base: { minWidth: 0, textAlign: 'left' },
  figure: { fontSize: 30, fontWeight: '600' },
  title: { fontSize: 20, fontWeight: '600' },
  heading: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 16 },
  action: { fontSize: 15, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
});
