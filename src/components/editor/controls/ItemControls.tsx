import { memo } from 'react';

import { SegmentedControl, useFinishTyping } from '@/components/ui';

import { CheckList } from './CheckList';
import { ConstructionControls } from './ConstructionControls';
import { CountControls } from './CountControls';
import { FinishControls } from './FinishControls';
import { SizeControls } from './SizeControls';
import { useDesignChecks } from './useDesignChecks';
import type { ItemIds } from './useEditedItem';

export type ItemTab = 'size' | 'interior' | 'finish' | 'checks';

interface ItemTabsProps extends ItemIds {
  tab: ItemTab;
  onChange: (tab: ItemTab) => void;
}

export function ItemTabs({ tab, onChange, ...itemIds }: ItemTabsProps) {
  const { checks } = useDesignChecks(itemIds);
  const finishTyping = useFinishTyping();

  function changeTab(newTab: ItemTab) {
    finishTyping();
    onChange(newTab);
  }

  return (
    <SegmentedControl<ItemTab>
      role="tab"
      label="Controls"
      options={[
        { value: 'size', label: 'Size' },
        { value: 'interior', label: 'Interior' },
        { value: 'finish', label: 'Finish' },
        { value: 'checks', label: 'Checks', badgeCount: checks.length },
      ]}
      value={tab}
      onChange={changeTab}
    />
  );
}

interface ItemControlsProps extends ItemIds {
  tab: ItemTab;
}

/** The controls under one of the `ItemTabs`. */
export const ItemControls = memo(function ItemControls({ tab, ...itemIds }: ItemControlsProps) {
  switch (tab) {
    case 'size':
      return <SizeControls {...itemIds} />;
    case 'interior':
      return (
        <>
          <CountControls {...itemIds} />
          <ConstructionControls projectId={itemIds.projectId} />
        </>
      );
    case 'finish':
      return <FinishControls {...itemIds} />;
    case 'checks':
      return <CheckList {...itemIds} />;
  }
});
