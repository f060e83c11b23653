import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { getUserMessage } from '../entities/userError';
import type { Services } from '../usecases';
import { BusyIndicator } from './components/BusyIndicator';
import { FailureState } from './components/FailureState';
import { ServicesContext } from './contexts/ServicesContext';
import { Workspace } from './Workspace';

/** `openServices` is called again when the user retries after a failure. */
export type StartupProps = { openServices: () => Promise<Services> };

const OPEN_FAILED_MESSAGE =
  'Nothing has been changed or deleted. Check that the device has free storage, restart it, and try again. Do not reinstall Rowcall unless you have a backup: that erases its records.';

export const Startup = ({ openServices }: StartupProps): ReactNode => {
  const [services, setServices] = useState<Services | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const loadServices = useCallback(async () => {
    setErrorMessage(null);
    try {
      setServices(await openServices());
    } catch (error) {
      setErrorMessage(getUserMessage(error, OPEN_FAILED_MESSAGE));
    }
  }, [openServices]);

  useEffect(() => {
    loadServices();
  }, [loadServices]);

  if (errorMessage)
    return <FailureState title="Your records could not be opened" message={errorMessage} onRetry={loadServices} />;
  if (!services) return <BusyIndicator />;
  return (
    <ServicesContext value={services}>
      <Workspace />
    </ServicesContext>
  );
};
