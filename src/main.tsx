import type { ReactNode } from 'react';

import { App } from './app/App';
import { createServices } from './createServices';
import { createAppStateMonitor } from './infrastructures/device/createAppStateMonitor';
import { createBiometrics } from './infrastructures/device/createBiometrics';
import { createFilePicker } from './infrastructures/device/createFilePicker';
import { createFileSharer } from './infrastructures/device/createFileSharer';
import { createHaptics } from './infrastructures/device/createHaptics';
import { createNetworkMonitor } from './infrastructures/device/createNetworkMonitor';
import { createPdfSharer } from './infrastructures/device/createPdfSharer';
import { createSecretStore } from './infrastructures/device/createSecretStore';
import { createSettingsStore } from './infrastructures/device/createSettingsStore';
import { createSocketClient } from './infrastructures/device/createSocketClient';
import { openDeviceDatabase } from './infrastructures/device/openDeviceDatabase';
import { clearTemporaryFiles } from './infrastructures/device/temporaryFiles';
import { createMailSenderFactory } from './infrastructures/mail/createMailSenderFactory';
import { createRandomSource } from './infrastructures/system/createRandomSource';
import { createSystemClock } from './infrastructures/system/createSystemClock';
import type { Services } from './usecases';

const openServices = async (): Promise<Services> => {
  const [sqlClient] = await Promise.all([openDeviceDatabase(), clearTemporaryFiles()]);
  return createServices({
    appStateMonitor: createAppStateMonitor(),
    biometrics: createBiometrics(),
    clock: createSystemClock(),
    filePicker: createFilePicker(),
    fileSharer: createFileSharer(),
    haptics: createHaptics(),
    mailSenderFactory: createMailSenderFactory(createSocketClient()),
    networkMonitor: createNetworkMonitor(),
    pdfSharer: createPdfSharer(),
    randomSource: createRandomSource(),
    secretStore: createSecretStore(),
    settingsStore: createSettingsStore(),
    sqlClient,
  });
};

export const RowcallRoot = (): ReactNode => <App openServices={openServices} />;
