import { chevronDown } from 'ionicons/icons';

import { getItemSizeMm } from '../../../core/share/designSummary';
import type { DesignItem, Unit } from '../../../core/types';
import { formatSizeValues } from '../../../core/units';
import { Icon } from './Icon';

interface ItemListProps {
  items: DesignItem[];
  unit: Unit;
  selectedItemId: string | null;
  onSelect: (itemId: string | null) => void;
}

/** A room's items and their sizes. Choosing one highlights it in the 3D view. */
export function ItemList({ items, unit, selectedItemId, onSelect }: ItemListProps) {
  return (
    <details class="items" onToggle={() => onSelect(null)}>
      <summary>
        <strong>{items.length} items</strong>
        <span class="caption">W × H × D, {unit}</span>
        <Icon icon={chevronDown} />
      </summary>
      <ul>
        {items.map((item) => (
          <li key={item.id}>
            <button
              type="button"
              aria-pressed={item.id === selectedItemId}
              onClick={() => onSelect(item.id === selectedItemId ? null : item.id)}
            >
              <span>{item.name}</span>
              <span class="caption">{formatSizeValues(getItemSizeMm(item), unit)}</span>
            </button>
          </li>
        ))}
      </ul>
    </details>
  );
}
