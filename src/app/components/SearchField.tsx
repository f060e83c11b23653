import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { usePalette } from '../contexts/PaletteContext';
import { TextField, VERBATIM_INPUT } from './TextField';

type Props = { value: string; onChangeText: (text: string) => void; autoFocus?: boolean };

export const SearchField = (props: Props): ReactNode => {
  const palette = usePalette();
  return (
    <TextField
      {...props}
      {...VERBATIM_INPUT}
      label="Search by name or ID"
      returnKeyType="search"
      trailing={<Search size={18} color={palette.secondary} />}
    />
  );
};
