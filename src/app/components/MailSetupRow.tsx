import type { ReactNode } from 'react';

import { useStackNavigation } from '../navigation/routes';
import { useSettings } from '../queries/useSettings';
import { ListRow } from './ListRow';

export const MailSetupRow = (): ReactNode => {
  const navigation = useStackNavigation();
  const { mailProvider, mailFrom, smtpHost } = useSettings();
  const summaries = {
    None: 'Not set up yet',
    Resend: `${mailFrom} through Resend`,
    SMTP: `${mailFrom} through ${smtpHost}`,
  };
  return (
    <ListRow
      title="E-mail set-up"
      subtitle={summaries[mailProvider]}
      onPress={() => navigation.navigate('MailSetup')}
    />
  );
};
