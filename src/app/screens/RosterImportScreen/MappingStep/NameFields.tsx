import { type ReactNode, useState } from 'react';

import type { ColumnMapping } from '../../../../entities/rosterImport/mapping';
import { ChoiceField } from '../../../components/ChoiceField';
import type { Choice } from '../../../components/sheets/ChoiceSheet';

type Props = {
  columns: ColumnMapping;
  choices: Choice<number>[];
  hint: string;
  errorMessage?: string;
  onChange: (changes: Partial<ColumnMapping>) => void;
};

type NameChoice = number | 'currentPair' | 'choosePair';

export const NameFields = ({ columns, choices, hint, errorMessage, onChange }: Props): ReactNode => {
  const [isChoosingPair, setIsChoosingPair] = useState(false);
  const hasPair = columns.familyName !== null;
  const pairLabel = [columns.name, columns.familyName]
    .map((index) => choices.find(({ value }) => value === index)?.label ?? '…')
    .join(' + ');

  const nameChoices: Choice<NameChoice>[] = [
    ...(hasPair ? [{ value: 'currentPair', label: pairLabel, description: hint } as const] : []),
    { value: 'choosePair', label: 'Choose two columns…', description: 'Given name and family name' },
    ...choices,
  ];

  const handleChoice = (choice: NameChoice): void => {
    setIsChoosingPair(choice === 'choosePair');
    if (typeof choice === 'number') onChange({ name: choice, familyName: null });
  };

  return (
    <>
      <ChoiceField
        label="Name"
        choices={nameChoices}
        value={hasPair ? 'currentPair' : (columns.name ?? undefined)}
        hint={hint}
        errorMessage={errorMessage}
        onChange={handleChoice}
      />
      {isChoosingPair && (
        <>
          <ChoiceField
            label="Given name"
            choices={choices}
            value={columns.name ?? undefined}
            onChange={(name) => onChange({ name })}
          />
          <ChoiceField
            label="Family name"
            choices={choices}
            value={columns.familyName ?? undefined}
            onChange={(familyName) => onChange({ familyName })}
          />
        </>
      )}
    </>
  );
};
