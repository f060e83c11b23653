import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { GUTTER } from '../styles/metrics';
import type { TextTone } from '../styles/palette';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> & {
  title: string;
  titleTone?: TextTone;
  subtitle?: string;
  /** Defaults to the title and subtitle. */
  accessibilityLabel?: string;
  onPress?: () => unknown;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row without a `button`. */
  trailing?: ReactNode;
  /** A separate control beside the row's own target. */
  button?: ReactNode;
  children?: ReactNode;
};

export const ListRow = ({
  title,
  titleTone,
  subtitle,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  onPress,
  leading,
  trailing,
  button,
  children,
  ...touchableProps
}: Props): ReactNode => {
  const palette = usePalette();
  const hasChevron = onPress !== undefined && trailing === undefined && !button;

  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText tone={titleTone}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {hasChevron ? <ChevronRight size={20} color={palette.secondary} /> : trailing}
    </>
  );

  return (
    <View style={[styles.row, { borderColor: palette.line }]}>
      {onPress ? (
        <Touchable {...touchableProps} accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {button}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, marginHorizontal: GUTTER, borderBottomWidth: 1 },
  content: { flex: 1, minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
});
