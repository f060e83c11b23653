import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

import type { SecretName, SecretStore } from '../../clients/secretStore';

const getServiceName = (name: SecretName): string => `app.rowcall.${name}`;

export const createSecretStore = (): SecretStore => ({
  readSecret: async (name) => {
    const credentials = await getGenericPassword({ service: getServiceName(name) });
    return credentials ? credentials.password : null;
  },

  // Android rejects an empty user name. The default accessibility would let iOS move the entry to another device.
  writeSecret: async (name, value) => {
    const options = { service: getServiceName(name), accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
    if (!(await setGenericPassword(name, value, options)))
      throw new Error(`setGenericPassword returned false for ${name}`);
  },

  deleteSecret: async (name) => {
    await resetGenericPassword({ service: getServiceName(name) });
  },
});
