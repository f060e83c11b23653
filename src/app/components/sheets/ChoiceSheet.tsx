import type { ReactNode } from 'react';

import { RadioRow } from '../RadioRow';
import { ScrollList } from '../ScrollContent';
import { Sheet } from './Sheet';

export type ChoiceValue = string | number | null;
export type Choice<Value extends ChoiceValue> = { value: Value; label: string; description?: string };

export type ChoiceProps<Value extends ChoiceValue> = {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
};

type Props<Value extends ChoiceValue> = ChoiceProps<Value> & { title: string; onClose: () => void };

export const ChoiceSheet = <Value extends ChoiceValue>({
  title,
  choices,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactNode => (
  <Sheet title={title} onClose={onClose}>
    <ScrollList
      data={choices}
      keyExtractor={(choice) => String(choice.value)}
      renderItem={({ item: choice }) => (
        <RadioRow
          title={choice.label}
          subtitle={choice.description}
          isSelected={choice.value === value}
          onPress={() => {
            onClose();
            onChange(choice.value);
          }}
        />
      )}
    />
  </Sheet>
);
