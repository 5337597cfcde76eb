import { colors } from '../../theme';

export interface TextStyle {
  sizePt: number;
  lineHeightPt: number;
  isBold: boolean;
  color: string;
}

export const MIN_FONT_SIZE_PT = 7;

export const textStyles = {
  title: { sizePt: 22, lineHeightPt: 27, isBold: true, color: colors.text },
  figure: { sizePt: 17, lineHeightPt: 21, isBold: true, color: colors.text },
  heading: { sizePt: 14, lineHeightPt: 18, isBold: true, color: colors.text },
  subheading: { sizePt: 11, lineHeightPt: 14, isBold: true, color: colors.text },
  strong: { sizePt: 9.5, lineHeightPt: 12, isBold: true, color: colors.text },
  body: { sizePt: 9, lineHeightPt: 12, isBold: false, color: colors.text },
  secondary: { sizePt: 9, lineHeightPt: 12, isBold: false, color: colors.textSecondary },
  columnTitle: { sizePt: 7.5, lineHeightPt: 10, isBold: true, color: colors.textSecondary },
  note: { sizePt: 7.5, lineHeightPt: 10, isBold: false, color: colors.textSecondary },
} satisfies Record<string, TextStyle>;
