import type { Clients } from '../../src/clients';
import type { AppLifecycleState } from '../../src/clients/appStateMonitor';
import type { SharedFile } from '../../src/clients/fileSharer';
import type { MailAccount, MailMessage } from '../../src/clients/mailSender';
import type { PdfDocument } from '../../src/clients/pdfSharer';
import { createObservable, type Observable } from '../../src/entities/observable';

/** What the in-memory clients have stored or received. */
export type MemoryDevice = {
  appState: Observable<AppLifecycleState>;
  settingsJson: string | null;
  secrets: Map<string, string>;
  sharedFiles: SharedFile[];
  sharedPdfs: PdfDocument[];
  outbox: (MailMessage & { account: MailAccount })[];
  pulseCount: number;
};

type MemoryClients = Omit<Clients, 'sqlClient' | 'clock' | 'randomSource'>;

/** Recording stand-ins for the tests and the scripts. Every call succeeds, and the file picker is cancelled. */
export const createMemoryClients = (): { clients: MemoryClients; device: MemoryDevice } => {
  const device: MemoryDevice = {
    appState: createObservable<AppLifecycleState>('active'),
    settingsJson: null,
    secrets: new Map(),
    sharedFiles: [],
    sharedPdfs: [],
    outbox: [],
    pulseCount: 0,
  };

  const clients: MemoryClients = {
    appStateMonitor: {
      addListener: (listener) => device.appState.addListener(() => listener(device.appState.getValue())),
    },
    biometrics: { getScreenLockKind: async () => 'biometric', authenticateOwner: async () => true },
    filePicker: { pickFile: async () => null },
    fileSharer: {
      shareFile: async (file) => {
        device.sharedFiles.push(file);
      },
    },
    haptics: {
      triggerPulse: () => {
        device.pulseCount += 1;
      },
    },
    mailSenderFactory: {
      createSender: (account) => ({
        send: async (message) => {
          device.outbox.push({ ...message, account });
          return { ok: true };
        },
      }),
    },
    networkMonitor: { isOffline: async () => false },
    pdfSharer: {
      sharePdf: async (pdf) => {
        device.sharedPdfs.push(pdf);
      },
    },
    secretStore: {
      readSecret: async (name) => device.secrets.get(name) ?? null,
      writeSecret: async (name, value) => {
        device.secrets.set(name, value);
      },
      deleteSecret: async (name) => {
        device.secrets.delete(name);
      },
    },
    settingsStore: {
      readSettings: async () => device.settingsJson,
      writeSettings: async (json) => {
        device.settingsJson = json;
      },
    },
  };
  return { clients, device };
};
