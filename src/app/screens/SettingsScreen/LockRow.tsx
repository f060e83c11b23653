import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { SwitchRow } from '../../components/ToggleRow';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../queries/useAction';
import { useBiometricsAvailability, useLockState } from '../../queries/useLockState';

export const LockRow = (): ReactNode => {
  const { lockService } = useServices();
  const { isEnabled } = useLockState();
  const { data: areBiometricsAvailable = true } = useBiometricsAvailability();
  const { runTask, errorMessage } = useAction('The lock could not be changed. Try again.');
  // An enabled lock can always be turned off, with the passcode if necessary.
  const isDisabled = !isEnabled && !areBiometricsAvailable;

  return (
    <>
      <SwitchRow
        title="Biometric lock"
        subtitle={
          isDisabled
            ? 'Not available. Set up a fingerprint or face unlock in this device’s settings first.'
            : 'Asks at launch and after a minute in the background.'
        }
        value={isEnabled}
        isDisabled={isDisabled}
        onChange={(value) => runTask(() => lockService.setLockEnabled(value))}
      />
      <Banner tone="error" message={errorMessage} />
    </>
  );
};
