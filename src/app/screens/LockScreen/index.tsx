import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useCallback, useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../queries/useAction';
import { useLockState } from '../../queries/useLockState';

export const LockScreen = (): ReactNode => {
  const { lockService } = useServices();
  const { status } = useLockState();
  const { runTask, errorMessage } = useAction(
    'This device could not check who you are. Try again, or restart the device and use its passcode.',
  );
  const unlockApp = useCallback(() => runTask(lockService.unlockApp), [lockService, runTask]);

  useEffect(() => {
    Keyboard.dismiss();
    unlockApp();
  }, [unlockApp]);

  // Android's back button must not navigate the hidden screens.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  if (status === 'screenLockRemoved') {
    return (
      <EmptyState
        icon={LockOpen}
        title="The lock is off"
        message="This device no longer has a screen lock, so Rowcall cannot check who you are. Set one up, then turn the lock on again under Settings."
      >
        <ActionButton label="Continue" onPress={unlockApp} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Lock}
      tone={errorMessage ? 'error' : 'accent'}
      title="Rowcall is locked"
      message={errorMessage ?? 'Use your fingerprint, face or device passcode to see your records.'}
    >
      <ActionButton label="Unlock" onPress={unlockApp} />
    </EmptyState>
  );
};
