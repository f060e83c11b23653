import { type ReactNode, useState } from 'react';

import { type AbsenceRules, formatAbsenceRules } from '../../../entities/standing';
import { createUserError } from '../../../entities/userError';
import { AbsenceRulesSheet } from '../../components/AbsenceRulesSheet';
import { ListRow } from '../../components/ListRow';
import { CheckboxRow } from '../../components/ToggleRow';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../queries/useSettings';

export const DefaultRulesRow = (): ReactNode => {
  const { courseService, settingsService } = useServices();
  const settings = useSettings();
  const [isEditing, setIsEditing] = useState(false);
  const [appliesToSections, setAppliesToSections] = useState(false);

  const saveRules = async (rules: AbsenceRules): Promise<void> => {
    await settingsService.updateSettings(rules);
    if (!appliesToSections) return;
    await courseService.applyAbsenceRulesToAllSections(rules).catch((error: unknown) => {
      throw createUserError('The defaults were saved, but existing sections could not be changed. Try again.', error);
    });
  };

  const openEditor = (): void => {
    setAppliesToSections(false);
    setIsEditing(true);
  };

  return (
    <>
      <ListRow title="Absence rules" subtitle={formatAbsenceRules(settings)} onPress={openEditor} />
      {isEditing && (
        <AbsenceRulesSheet
          subtitle="Defaults for new sections"
          rules={settings}
          onSubmit={saveRules}
          onClose={() => setIsEditing(false)}
        >
          <CheckboxRow
            title="Apply to existing sections too"
            subtitle="Replaces both values in every section."
            value={appliesToSections}
            onChange={setAppliesToSections}
          />
        </AbsenceRulesSheet>
      )}
    </>
  );
};
