import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { SectionInput } from '../../../entities/section';
import { formatWeekday, listWeekdays, type Weekday } from '../../../entities/time';
import { useSettings } from '../../queries/useSettings';
import { Chip, ChipRow } from '../Chip';
import { FieldFrame } from '../FieldFrame';
import { FormTextField } from '../FormTextField';

/** Must be inside a `FormProvider` whose values include a `SectionInput`. */
export const SectionFields = (): ReactNode => {
  const { weekStart } = useSettings();
  const { control } = useFormContext<SectionInput>();
  const { field } = useController({ control, name: 'meetingWeekdays' });

  const toggleWeekday = (weekday: Weekday): void =>
    field.onChange(
      field.value.includes(weekday) ? field.value.filter((day) => day !== weekday) : [...field.value, weekday].sort(),
    );

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="Section name"
        placeholder="Such as Lecture or Lab A"
        selectTextOnFocus
      />
      <FieldFrame label="Meets on (optional)" hint="Used to show the next session date.">
        <ChipRow>
          {listWeekdays(weekStart).map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday).slice(0, 3)}
              accessibilityLabel={formatWeekday(weekday)}
              isSelected={field.value.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
    </>
  );
};
