/** Holds the non-secret settings as one JSON string. */
export type SettingsStore = {
  readSettings: () => Promise<string | null>;
  writeSettings: (json: string) => Promise<void>;
};
