import { z } from 'zod';

import type { MailAccount } from '../clients/mailSender';
import type { SecretName } from '../clients/secretStore';
import { type MailSetup, mailSetupSchema, toMailSetup } from '../entities/mailSetup';
import { createUserError } from '../entities/userError';
import type { Dependencies } from './dependencies';

export type MailAccountService = {
  /** Stores the secret first, so the settings never name an account whose secret the keychain refused. */
  saveMailSetup: (setup: MailSetup) => Promise<void>;
  /** Rejects with a user error if the set-up is incomplete or the keychain refuses. */
  getMailAccount: () => Promise<MailAccount>;
};

type ConfiguredSetup = Exclude<MailSetup, { mailProvider: 'None' }>;

const SECRET_NAMES = { Resend: 'resendApiKey', SMTP: 'smtpPassword' } satisfies Record<string, SecretName>;

const storedSecretSchema = z.object({ scope: z.string(), secret: z.string() });

/** A secret is stored with the account that it was typed for, so a restored or edited host never receives it. */
const getSecretScope = (setup: ConfiguredSetup): string =>
  setup.mailProvider === 'SMTP' ? `${setup.smtpHost} ${setup.smtpUser}` : 'Resend';

const describeSecret = (setup: ConfiguredSetup): string =>
  setup.mailProvider === 'SMTP' ? `the password for ${setup.smtpHost}` : 'your Resend API key';

const throwKeychainError = (): never => {
  throw createUserError(
    'This device’s secure storage refused access, so nothing was saved or sent. Unlock the device and try again.',
  );
};

export const createMailAccountService = ({
  secretStore,
  settingsService,
}: Dependencies<'secretStore' | 'settingsService'>): MailAccountService => {
  const findSecret = async (setup: ConfiguredSetup): Promise<string | null> => {
    const json = await secretStore.readSecret(SECRET_NAMES[setup.mailProvider]).catch(throwKeychainError);
    const stored = storedSecretSchema.safeParse(JSON.parse(json ?? 'null')).data;
    return stored?.scope === getSecretScope(setup) ? stored.secret : null;
  };

  const saveSecret = async (setup: MailSetup): Promise<void> => {
    if (setup.mailProvider === 'None') {
      await Promise.all(Object.values(SECRET_NAMES).map((name) => secretStore.deleteSecret(name))).catch(
        throwKeychainError,
      );
    } else if (setup.secret) {
      const json = JSON.stringify({ scope: getSecretScope(setup), secret: setup.secret });
      await secretStore.writeSecret(SECRET_NAMES[setup.mailProvider], json).catch(throwKeychainError);
    } else if (!(await findSecret(setup))) {
      throw createUserError(`Enter ${describeSecret(setup)}.`);
    }
  };

  return {
    saveMailSetup: async (input) => {
      const setup = mailSetupSchema.parse(input);
      await saveSecret(setup);
      const { mailProvider, mailFrom, smtpHost, smtpPort, smtpUser } = setup;
      await settingsService.updateSettings({ mailProvider, mailFrom, smtpHost, smtpPort: Number(smtpPort), smtpUser });
    },

    getMailAccount: async () => {
      const setup = mailSetupSchema.safeParse(toMailSetup(settingsService.getSettings())).data;
      if (!setup || setup.mailProvider === 'None')
        throw createUserError('Finish the e-mail set-up before you send notices.');
      const secret = await findSecret(setup);
      if (!secret) throw createUserError(`Enter ${describeSecret(setup)} in the e-mail set-up. Nothing was sent.`);

      const from = setup.mailFrom;
      if (setup.mailProvider === 'Resend') return { provider: 'Resend', from, apiKey: secret };
      return {
        provider: 'SMTP',
        from,
        host: setup.smtpHost,
        port: Number(setup.smtpPort),
        user: setup.smtpUser,
        password: secret,
      };
    },
  };
};
