/** The colours and sizes of the app, the client viewer and the PDFs. The look is always light. */

export const colors = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  track: '#E6EAF1',
  divider: '#E2E8F0',
  fieldBorder: '#7C8BA1',
  grabber: '#CBD5E1',
  scrim: 'rgba(15, 23, 42, 0.45)',
  transparent: 'transparent',

  accent: '#2563EB',
  accentTint: '#DBEAFE',
  accentWash: '#F3F8FF',
  accentText: '#1D4ED8',
  accentDeep: '#1E3A8A',
  onAccent: '#FFFFFF',

  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#5B6B82',

  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#B45309',
  warningTint: '#FFF4E5',
  warningText: '#7A4D00',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  dangerWash: '#FEF5F5',
  violet: '#7E22CE',
  violetTint: '#F3E8FF',

  heroStart: '#DBEAFE',
  heroEnd: '#93C5FD',
  viewportTop: '#FAFBFD',
  viewportBottom: '#E2E8F0',

  panelFill: '#F5E3C3',
  panelStroke: '#A9834B',
} as const;
export type ColorName = keyof typeof colors;

/** Foreground and background pairs for badges, icon tiles and notices. */
export const tones = {
  accent: { foreground: 'accentText', background: 'accentTint' },
  neutral: { foreground: 'textSecondary', background: 'track' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  violet: { foreground: 'violet', background: 'violetTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof tones;

/** What the 3D view and the drawings paint besides board finishes. */
export const sceneColors = {
  handle: '#26292E',
  brightHandle: '#C3C9D1',
  hangingRail: '#8F9AA9',
  leg: '#3A3F47',
  placeholder: '#C7CDD6',
  floor: '#ECE7DF',
  wall: '#F1F0ED',
  edgeLine: '#2B2118',
  shadow: '#0F172A',
  selection: '#7FA8F5',
  overlap: '#F08A8A',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const;

export const radii = { tile: 12, control: 16, card: 24, sheet: 32, hero: 40, round: 999 } as const;

export const typography = {
  readout: { fontSize: 88, lineHeight: 96, fontWeight: '800', letterSpacing: -2 },
  display: { fontSize: 34, lineHeight: 41, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  note: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;
export type TextVariant = keyof typeof typography;

/** For text in an SVG. react-native-svg reads only the first family, which browsers skip. */
export const SVG_FONT_FAMILY = 'System, -apple-system, Roboto, system-ui, sans-serif';

export const sizes = {
  touchTarget: 44,
  button: 56,
  field: 52,
  fieldBorder: 1.5,
  optionBorder: 2,
  icon: 22,
  iconSmall: 18,
  heroTile: 80,
  track: 6,
  dialogWidth: 400,
  formWidth: 560,
  contentWidth: 820,
  gridWidth: 1280,
  sideMenuWidth: 216,
  sideRailWidth: 96,
  sidePanelWidth: 380,
  tabletBreakpoint: 768,
  desktopBreakpoint: 1100,
} as const;

export const shadows = {
  control: '0 1px 4px rgba(15, 23, 42, 0.14)',
  floating: '0 4px 16px rgba(15, 23, 42, 0.10)',
} as const;

export const motion = { pressScale: 0.96, pressMs: 100, entranceMs: 300 } as const;
