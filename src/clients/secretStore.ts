export type SecretName = 'resendApiKey' | 'smtpPassword';

/** Secure storage on this device only. Every call rejects if the keychain refuses access. */
export type SecretStore = {
  readSecret: (name: SecretName) => Promise<string | null>;
  /** `value` must not be empty. */
  writeSecret: (name: SecretName, value: string) => Promise<void>;
  deleteSecret: (name: SecretName) => Promise<void>;
};
