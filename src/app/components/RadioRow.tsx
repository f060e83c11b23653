import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { usePalette } from '../contexts/PaletteContext';
import { ListRow } from './ListRow';

type Props = { title: string; subtitle?: string; leading?: ReactNode; isSelected: boolean; onPress: () => unknown };

export const RadioRow = ({ isSelected, ...rowProps }: Props): ReactNode => {
  const palette = usePalette();
  const checkMark = isSelected ? <Check size={20} color={palette.accent} /> : null;
  return <ListRow {...rowProps} role="radio" aria-checked={isSelected} trailing={checkMark} />;
};
