import { memo, type ReactNode, useMemo } from 'react';

import { groupItems } from '../../../entities/collections';
import type { Frame, GridItem } from './geometry';

export type ItemRenderer = (item: GridItem) => ReactNode;

type RowProps = { items: GridItem[]; minX: number; maxX: number; renderItem: ItemRenderer };
type Props = { items: GridItem[]; area: Frame; renderItem: ItemRenderer };

const MountedItem = memo(({ item, renderItem }: { item: GridItem; renderItem: ItemRenderer }) => renderItem(item));

const MountedRow = memo(({ items, minX, maxX, renderItem }: RowProps) =>
  items
    .filter(({ frame }) => frame.left + frame.width > minX && frame.left < maxX)
    .map((item) => <MountedItem key={item.key} item={item} renderItem={renderItem} />),
);

/** Renders the items that intersect `area`, grouped by row because React visits every sibling of an update. */
export const MountedItems = ({ items, area, renderItem }: Props): ReactNode => {
  const rows = useMemo(() => [...groupItems(items, ({ frame }) => frame.top)], [items]);
  return rows
    .filter(([top, [firstItem]]) => top + (firstItem?.frame.height ?? 0) > area.top && top < area.top + area.height)
    .map(([top, rowItems]) => (
      <MountedRow key={top} items={rowItems} minX={area.left} maxX={area.left + area.width} renderItem={renderItem} />
    ));
};
