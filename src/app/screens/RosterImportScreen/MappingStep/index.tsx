import { type ReactNode, useState } from 'react';

import { findRowCountProblem } from '../../../../entities/rosterImport/limits';
import {
  type ColumnMapping,
  findMappingProblems,
  listStudentRows,
  type MappedRoster,
} from '../../../../entities/rosterImport/mapping';
import { readRowValues } from '../../../../entities/rosterImport/rowValues';
import { suggestColumns } from '../../../../entities/rosterImport/suggestColumns';
import type { StudentInput } from '../../../../entities/student';
import { formatCount } from '../../../../entities/text';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { ButtonRow } from '../../../components/ButtonRow';
import { ChoiceField } from '../../../components/ChoiceField';
import { ListRow } from '../../../components/ListRow';
import { Paragraph } from '../../../components/Paragraph';
import { ScrollContent } from '../../../components/ScrollContent';
import { ChoiceSheet } from '../../../components/sheets/ChoiceSheet';
import { formatSamples, listColumnChoices, listHeaderRowChoices, listSampleCells } from './choices';
import { NameFields } from './NameFields';

type Props = {
  roster: MappedRoster;
  isRemembered: boolean;
  onChange: (roster: MappedRoster) => void;
  onContinue: () => void;
};

export const MappingStep = ({ roster, isRemembered, onChange, onContinue }: Props): ReactNode => {
  const { rows, headerIndex, columns } = roster;
  const [isChoosingHeader, setIsChoosingHeader] = useState(false);
  const choices = listColumnChoices(roster);
  const rowCount = listStudentRows(roster).length;
  const rowCountProblem = findRowCountProblem(rowCount);
  const problems = findMappingProblems(columns);
  const samples = listSampleCells(roster).map((cells) => readRowValues(cells, columns));

  const formatFieldSamples = (field: keyof StudentInput): string =>
    formatSamples(samples.map((values) => values[field]));
  const updateColumns = (changes: Partial<ColumnMapping>): void =>
    onChange({ ...roster, columns: { ...columns, ...changes } });
  const changeHeader = (index: number): void => {
    if (index !== headerIndex) onChange({ rows, headerIndex: index, columns: suggestColumns(rows, index) });
  };

  return (
    <>
      <ScrollContent>
        <ListRow
          title={`Header found on row ${rows[headerIndex]?.rowNumber}`}
          subtitle={`${formatCount(rowCount, 'row')} below it`}
          button={
            <ActionButton
              variant="text"
              label="Change"
              accessibilityLabel="Change header row"
              onPress={() => setIsChoosingHeader(true)}
            />
          }
        />
        <NameFields
          key={headerIndex}
          columns={columns}
          choices={choices}
          hint={formatFieldSamples('fullName')}
          errorMessage={problems.name}
          onChange={updateColumns}
        />
        <ChoiceField<number | null>
          label="Student ID"
          choices={choices}
          value={columns.studentNumber}
          hint={formatFieldSamples('studentNumber')}
          errorMessage={problems.studentNumber}
          onChange={(studentNumber) => updateColumns({ studentNumber })}
        />
        <ChoiceField<number | null>
          label="E-mail (optional)"
          choices={[{ value: null, label: 'None' }, ...choices]}
          value={columns.email}
          hint={columns.email === null ? 'Needed only for absence notices.' : formatFieldSamples('email')}
          onChange={(email) => updateColumns({ email })}
        />
        {isRemembered && <Paragraph>These are the columns you used for the last file with the same headers.</Paragraph>}
      </ScrollContent>
      <Banner tone="error" message={rowCountProblem} />
      <ButtonRow>
        <ActionButton
          label={`Preview ${formatCount(rowCount, 'row')}`}
          isDisabled={rowCountProblem !== null || Object.keys(problems).length > 0}
          onPress={onContinue}
        />
      </ButtonRow>
      {isChoosingHeader && (
        <ChoiceSheet
          title="Header row"
          choices={listHeaderRowChoices(roster)}
          value={headerIndex}
          onChange={changeHeader}
          onClose={() => setIsChoosingHeader(false)}
        />
      )}
    </>
  );
};
