import type { AppStateMonitor } from './appStateMonitor';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { FilePicker } from './filePicker';
import type { FileSharer } from './fileSharer';
import type { Haptics } from './haptics';
import type { MailSenderFactory } from './mailSender';
import type { NetworkMonitor } from './networkMonitor';
import type { PdfSharer } from './pdfSharer';
import type { RandomSource } from './randomSource';
import type { SecretStore } from './secretStore';
import type { SettingsStore } from './settingsStore';
import type { SqlClient } from './sqlClient';

/** Everything that an entry point passes to the app. */
export type Clients = {
  appStateMonitor: AppStateMonitor;
  biometrics: Biometrics;
  clock: Clock;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  haptics: Haptics;
  mailSenderFactory: MailSenderFactory;
  networkMonitor: NetworkMonitor;
  pdfSharer: PdfSharer;
  randomSource: RandomSource;
  secretStore: SecretStore;
  settingsStore: SettingsStore;
  sqlClient: SqlClient;
};
