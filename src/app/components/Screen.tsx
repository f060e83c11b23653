import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../contexts/PaletteContext';
import { useLockState } from '../queries/useLockState';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '../styles/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title: string;
  subtitle?: string;
  /** A top-level screen shows the drawer button instead of Back. */
  isTopLevel?: boolean;
  /** At most two icon buttons. */
  actions?: ComponentProps<typeof IconButton>[];
  children: ReactNode;
};

const MIN_CENTERED_WIDTH = 380;

export const Screen = ({ title, subtitle, isTopLevel, actions = [], children }: Props): ReactNode => {
  const navigation = useNavigation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isLocked = useLockState().status === 'locked';
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const actionsWidth = { width: MIN_TOUCH_SIZE * Math.max(1, actions.length) };
  // Equal sides centre the title, but a narrow screen needs the space.
  const isTitleCentered = useWindowDimensions().width >= MIN_CENTERED_WIDTH;

  return (
    // Android draws edge to edge and does not resize the window for the keyboard, so both platforms use padding.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, isLocked && styles.hidden]}>
      <View style={[styles.fill, padding]}>
        <View style={[styles.header, { borderColor: palette.line }]}>
          <View style={[styles.side, isTitleCentered && actionsWidth]}>
            {isTopLevel ? (
              <IconButton
                icon={Menu}
                accessibilityLabel="Open menu"
                onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
              />
            ) : (
              <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigation.goBack} />
            )}
          </View>
          <View style={styles.fill}>
            <AppText
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              role="heading"
              variant="heading"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.centered}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                variant="caption"
                tone="secondary"
                numberOfLines={2}
                style={styles.centered}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <View style={[styles.side, actionsWidth]}>
            {actions.map((action) => (
              <IconButton key={action.accessibilityLabel} {...action} />
            ))}
          </View>
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: 4, borderBottomWidth: 1 },
  side: { flexDirection: 'row' },
  centered: { textAlign: 'center' },
});
