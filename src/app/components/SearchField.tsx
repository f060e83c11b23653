import type { ReactNode } from 'react';

import { TextField, VERBATIM_INPUT } from './TextField';

type Props = { value: string; onChangeText: (text: string) => void; autoFocus?: boolean };

export const SearchField = (props: Props): ReactNode => (
  <TextField {...props} {...VERBATIM_INPUT} label="Search by name or ID" returnKeyType="search" />
);
