import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { type MailSetup, mailSetupSchema, toMailSetup } from '../../../entities/mailSetup';
import { MAIL_PROVIDERS, type Settings } from '../../../entities/settings';
import { Chip, ChipRow } from '../../components/Chip';
import { FieldFrame } from '../../components/FieldFrame';
import { FormPage } from '../../components/FormPage';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { VERBATIM_INPUT } from '../../components/TextField';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../queries/useSettings';

const PROVIDER_HINTS = {
  None: 'Rowcall sends no mail. Saving removes any stored key or password.',
  SMTP: 'Sends through your university’s or your own mail server.',
  Resend: 'Sends through your Resend account, from a domain that you have verified there.',
};

export const MailSetupScreen = (): ReactNode => {
  const { mailAccountService } = useServices();
  const settings = useSettings();
  const form = useForm<MailSetup>({ resolver: zodResolver(mailSetupSchema), defaultValues: toMailSetup(settings) });
  const { field: providerField } = useController({ control: form.control, name: 'mailProvider' });
  const provider = providerField.value;
  const fieldProps = { ...VERBATIM_INPUT, control: form.control };
  const keepHint = provider === settings.mailProvider ? ' Leave it empty to keep the saved one.' : '';

  // A secret typed for one provider must not be sent to the other.
  const chooseProvider = (nextProvider: Settings['mailProvider']): void => {
    if (nextProvider !== provider) form.setValue('secret', '');
    providerField.onChange(nextProvider);
  };

  return (
    <Screen title="E-mail set-up">
      <FormPage form={form} onSubmit={mailAccountService.saveMailSetup}>
        <FieldFrame label="Provider" hint={PROVIDER_HINTS[provider]}>
          <ChipRow>
            {MAIL_PROVIDERS.map((name) => (
              <Chip key={name} label={name} isSelected={name === provider} onPress={() => chooseProvider(name)} />
            ))}
          </ChipRow>
        </FieldFrame>
        {provider !== 'None' && (
          <FormTextField {...fieldProps} name="mailFrom" label="From address" inputMode="email" />
        )}
        {provider === 'SMTP' && (
          <>
            <FormTextField {...fieldProps} name="smtpHost" label="Server" inputMode="url" />
            <FormTextField
              {...fieldProps}
              name="smtpPort"
              label="Port"
              inputMode="numeric"
              hint="Usually 587 (STARTTLS) or 465 (TLS). The connection is always encrypted."
            />
            <FormTextField {...fieldProps} name="smtpUser" label="User name" />
          </>
        )}
        {provider !== 'None' && (
          <FormTextField
            {...fieldProps}
            name="secret"
            label={provider === 'SMTP' ? 'Password' : 'API key'}
            secureTextEntry
            hint={`Kept in this device’s secure storage and never in a backup.${keepHint}`}
          />
        )}
      </FormPage>
    </Screen>
  );
};
