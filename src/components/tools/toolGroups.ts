import type { IconName } from '@/components/ui';
import type { ToolId } from '@core/calculators';
import type { Tone } from '@core/theme';

export interface ToolEntry {
  toolId: ToolId;
  icon: IconName;
  tone: Tone;
}

export const TOOL_GROUPS: { title: string; entries: ToolEntry[] }[] = [
  {
    title: 'Measuring',
    entries: [
      { toolId: 'unitConversion', icon: 'swap-horizontal', tone: 'success' },
      { toolId: 'squareness', icon: 'expand-outline', tone: 'success' },
    ],
  },
  {
    title: 'Shelves',
    entries: [
      { toolId: 'shelfSpacing', icon: 'reorder-four', tone: 'warning' },
      { toolId: 'shelfSag', icon: 'library-outline', tone: 'warning' },
      { toolId: 'lineBoring', icon: 'ellipsis-vertical', tone: 'warning' },
    ],
  },
  {
    title: 'Doors and drawers',
    entries: [
      { toolId: 'hingeDrilling', icon: 'locate-outline', tone: 'violet' },
      { toolId: 'handlePlacement', icon: 'hand-left-outline', tone: 'violet' },
      { toolId: 'drawerFronts', icon: 'file-tray-stacked-outline', tone: 'violet' },
      { toolId: 'drawerBox', icon: 'file-tray-outline', tone: 'violet' },
    ],
  },
];
