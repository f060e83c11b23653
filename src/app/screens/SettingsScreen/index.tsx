import type { ReactNode } from 'react';

import type { Settings } from '../../../entities/settings';
import { getTapCycle, moveStatus } from '../../../entities/status';
import { formatWeekday, listWeekdays } from '../../../entities/time';
import { Banner } from '../../components/Banner';
import { ChoiceField } from '../../components/ChoiceField';
import { GroupHeading } from '../../components/GroupHeading';
import { MailSetupRow } from '../../components/MailSetupRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SwitchRow } from '../../components/ToggleRow';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../queries/useAction';
import { useSettings } from '../../queries/useSettings';
import { DefaultRulesRow } from './DefaultRulesRow';
import { LockRow } from './LockRow';
import { StatusOrderList } from './StatusOrderList';

const CLOCK_CHOICES = [
  { value: 24, label: '24-hour' },
  { value: 12, label: '12-hour' },
] as const;
const WEEK_START_CHOICES = listWeekdays(1).map((value) => ({ value, label: formatWeekday(value) }));
const THEME_CHOICES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export const SettingsScreen = (): ReactNode => {
  const { settingsService } = useServices();
  const settings = useSettings();
  const { runTask, errorMessage } = useAction();
  const updateSettings = (changes: Partial<Settings>): Promise<boolean> =>
    runTask(() => settingsService.updateSettings(changes));

  return (
    <Screen title="Settings" isTopLevel>
      <Banner tone="error" message={errorMessage} />
      <ScrollContent>
        <GroupHeading title="Tap order" />
        <StatusOrderList
          statuses={getTapCycle(settings)}
          onMove={(status, offset) => updateSettings({ statusOrder: moveStatus(settings, status, offset) })}
        />
        <SwitchRow
          title="Include Excused"
          subtitle="You can always choose it by holding a seat."
          value={settings.excusedEnabled}
          onChange={(excusedEnabled) => updateSettings({ excusedEnabled })}
        />
        <SwitchRow
          title="Haptic feedback"
          value={settings.haptics}
          onChange={(haptics) => updateSettings({ haptics })}
        />

        <GroupHeading title="Absences" />
        <DefaultRulesRow />
        <MailSetupRow />

        <GroupHeading title="Privacy" />
        <LockRow />

        <GroupHeading title="Display" />
        <ChoiceField
          label="Time format"
          choices={CLOCK_CHOICES}
          value={settings.clock}
          onChange={(clock) => updateSettings({ clock })}
        />
        <ChoiceField
          label="Week starts on"
          choices={WEEK_START_CHOICES}
          value={settings.weekStart}
          onChange={(weekStart) => updateSettings({ weekStart })}
        />
        <ChoiceField
          label="Theme"
          choices={THEME_CHOICES}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </ScrollContent>
    </Screen>
  );
};
