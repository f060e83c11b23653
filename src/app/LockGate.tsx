import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from './components/BrandMark';
import { usePalette } from './contexts/PaletteContext';
import { useLockState } from './queries/useLockState';
import { LockScreen } from './screens/LockScreen';

/**
 * Mounts `children` after the first unlock and keeps them mounted, so that unlocking returns to the same state.
 * `Screen` and `Sheet` hide their own content while the app is locked.
 */
export const LockGate = ({ children }: { children: ReactNode }): ReactNode => {
  const palette = usePalette();
  const { status } = useLockState();
  const isUnlocked = status === 'unlocked';
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(isUnlocked);
  if (isUnlocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  return (
    <>
      <View aria-hidden={!isUnlocked} collapsable={false} style={styles.content}>
        {hasBeenUnlocked && children}
      </View>
      {!isUnlocked && (
        <View
          style={[
            StyleSheet.absoluteFill,
            status === 'covered' && styles.cover,
            { backgroundColor: palette.background },
          ]}
        >
          {status === 'covered' ? <BrandMark size={88} /> : <LockScreen />}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center' },
});
