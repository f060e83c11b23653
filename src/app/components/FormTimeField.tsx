import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MERIDIEMS, type TimeInput } from '../../entities/timeInput';
import { GUTTER } from '../styles/metrics';
import { Banner } from './Banner';
import { Chip, ChipRow } from './Chip';
import { TextField } from './TextField';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, TimeInput>;
};

const DIGIT_INPUT = { inputMode: 'numeric', maxLength: 2, selectTextOnFocus: true } as const;

export const FormTimeField = <Values extends FieldValues, Output>({
  control,
  name,
}: Props<Values, Output>): ReactNode => {
  const { field, fieldState } = useController({ control, name });
  const time: TimeInput = field.value;
  const updateTime = (changes: Partial<TimeInput>): void => field.onChange({ ...time, ...changes });
  return (
    <>
      <View style={styles.row}>
        <View style={styles.part}>
          <TextField {...DIGIT_INPUT} label="Hour" value={time.hour} onChangeText={(hour) => updateTime({ hour })} />
        </View>
        <View style={styles.part}>
          <TextField
            {...DIGIT_INPUT}
            label="Minute"
            value={time.minute}
            onChangeText={(minute) => updateTime({ minute })}
          />
        </View>
        {time.meridiem && (
          <View style={styles.meridiems}>
            <ChipRow>
              {MERIDIEMS.map((meridiem) => (
                <Chip
                  key={meridiem}
                  label={meridiem}
                  isSelected={meridiem === time.meridiem}
                  onPress={() => updateTime({ meridiem })}
                />
              ))}
            </ChipRow>
          </View>
        )}
      </View>
      <Banner tone="error" message={fieldState.error?.message} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  part: { flex: 1 },
  meridiems: { marginRight: GUTTER, marginBottom: 6 },
});
