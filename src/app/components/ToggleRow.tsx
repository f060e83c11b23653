import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
};

export const SwitchRow = ({ title, subtitle, value, onChange, isDisabled }: Props): ReactNode => {
  const palette = usePalette();
  const control = (
    <Switch
      accessibilityLabel={title}
      value={value}
      disabled={isDisabled}
      hitSlop={12}
      trackColor={{ true: palette.accent, false: palette.status.Unmarked.border }}
      onValueChange={(nextValue) => {
        onChange(nextValue);
      }}
    />
  );
  return <ListRow title={title} subtitle={subtitle} button={control} />;
};

export const CheckboxRow = ({ title, subtitle, value, onChange, isDisabled }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      disabled={isDisabled}
      title={title}
      subtitle={subtitle}
      leading={value ? <SquareCheck color={palette.accent} /> : <Square color={palette.secondary} />}
      trailing={null}
      onPress={() => onChange(!value)}
    />
  );
};
