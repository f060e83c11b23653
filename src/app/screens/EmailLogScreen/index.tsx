import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { EmailLogRow } from '../../components/EmailLogRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/ScrollContent';
import type { ScreenProps } from '../../navigation/routes';
import { useEmailLogs } from '../../queries/useNotices';

export const EmailLogScreen = ({ route }: ScreenProps<'EmailLog'>): ReactNode => (
  <Screen title="E-mail log">
    <QueryContent query={useEmailLogs(route.params.sectionId)}>
      {(logs) =>
        logs.length === 0 ? (
          <EmptyState
            icon={Mail}
            title="No notices yet"
            message="Every notice that you send to this section is listed here with its result."
          />
        ) : (
          <ScrollList data={logs} renderItem={({ item }) => <EmailLogRow log={item} />} />
        )
      }
    </QueryContent>
  </Screen>
);
