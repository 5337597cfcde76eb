import type { Hardware } from '../../types';

/** In the order of the hardware list. Quotes store prices under each `label`: never reword one. */
export const HARDWARE_TYPES = [
  { id: 'fullOverlayHinge', kind: 'hinge', label: 'Full-overlay hinges' },
  { id: 'halfOverlayHinge', kind: 'hinge', label: 'Half-overlay hinges' },
  { id: 'sideMountSlide', kind: 'slide', label: 'Side-mount slides' },
  { id: 'undermountSlide', kind: 'slide', label: 'Undermount slides' },
  { id: 'handle', kind: 'handle', label: 'Handles' },
  { id: 'shelfPin', kind: 'shelfPin', label: 'Shelf pins' },
  { id: 'hangingRail', kind: 'hangingRail', label: 'Hanging rails' },
  { id: 'railSupport', kind: 'railSupport', label: 'Rail supports' },
  { id: 'leg', kind: 'leg', label: 'Legs' },
  { id: 'carcassScrew', kind: 'screw', label: 'Carcass screws' },
  { id: 'shortScrew', kind: 'screw', label: 'Short screws' },
  { id: 'wallAnchor', kind: 'wallAnchor', label: 'Wall anchors' },
  { id: 'wallBracket', kind: 'wallBracket', label: 'Wall brackets' },
] as const satisfies readonly (Pick<Hardware, 'kind' | 'label'> & { id: string })[];

export type HardwareTypeId = (typeof HARDWARE_TYPES)[number]['id'];
