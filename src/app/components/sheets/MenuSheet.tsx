import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { usePalette } from '../../contexts/PaletteContext';
import { ListRow } from '../ListRow';
import { ScrollContent } from '../ScrollContent';
import { Sheet } from './Sheet';

type MenuItem = { icon: LucideIcon; label: string; tone?: 'text' | 'error'; onPress: () => unknown };

/** Calls `onClose` before the chosen item's `onPress`, so an item can open another sheet. */
type Props = { title: string; items: MenuItem[]; onClose: () => void };

export const MenuSheet = ({ title, items, onClose }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        {items.map(({ icon: Icon, label, tone = 'text', onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleTone={tone}
            leading={<Icon size={20} strokeWidth={1.75} color={palette[tone]} />}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ScrollContent>
    </Sheet>
  );
};
