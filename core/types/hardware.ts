export const HARDWARE_KINDS = [
  'hinge',
  'slide',
  'handle',
  'shelfPin',
  'hangingRail',
  'railSupport',
  'leg',
  'screw',
  'wallAnchor',
  'wallBracket',
  'worktop',
] as const;
export type HardwareKind = (typeof HARDWARE_KINDS)[number];

/** Something that is bought rather than cut. Slides are counted in pairs. */
export interface Hardware {
  itemId: string;
  kind: HardwareKind;
  /** The maker's name for it, without any measurement: "Side-mount slides". */
  label: string;
  qty: number;
  /** Set for kinds that are bought by length: slides, hanging rails and worktops. */
  lengthMm?: number;
  /** A worktop's depth and thickness. */
  sectionMm?: [number, number];
}
