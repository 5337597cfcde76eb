import type { ComponentChildren } from 'preact';
import { useEffect, useState } from 'preact/hooks';

import { formatMoney } from '../../../core/quote/money';
import type { DesignSnapshot } from '../../../core/share';
import type { Unit } from '../../../core/types';
import { DesignFacts } from './DesignFacts';
import { ItemList } from './ItemList';
import { Stage } from './Stage';

interface DesignPageProps {
  snapshot: DesignSnapshot;
  unit: Unit;
  /** The end of the sheet. */
  children: ComponentChildren;
}

export function DesignPage({ snapshot, unit, children }: DesignPageProps) {
  const { name, design, total } = snapshot;
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);

  useEffect(() => {
    document.title = `${name} · Design for your approval`;
  }, [name]);

  return (
    <main class="page">
      <Stage name={name} design={design} unit={unit} selectedItemId={selectedItemId} />
      <div class="sheet">
        <DesignFacts design={design} unit={unit} />
        {design.items.length > 1 && (
          <ItemList
            items={design.items}
            unit={unit}
            selectedItemId={selectedItemId}
            onSelect={setSelectedItemId}
          />
        )}
        <div class="sheet-footer">
          {total && (
            <dl class="total">
              <dt>Total price</dt>
              <dd>{formatMoney(total, navigator.language)}</dd>
            </dl>
          )}
          {children}
        </div>
      </div>
    </main>
  );
}
