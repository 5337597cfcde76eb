import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/app/Logo';
import {
  Entrance,
  IconButton,
  LIMITED_FONT_SCALE,
  MaxFontScaleContext,
  Text,
  useScrollToFocus,
} from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, shadows, sizes, spacing } from '@core/theme';

import { HeroBackdrop } from './HeroBackdrop';

/** Below this window height, the logo and the name share one row. */
const TALL_WINDOW_HEIGHT = 700;
const PICTURE_HEIGHT_FRACTIONS = { phone: 0.18, tablet: 0.2 };
const CARD_WIDTH = sizes.dialogWidth + 2 * spacing.xxxl;

interface HeroLayoutProps {
  /** The large text under the logo. */
  name?: string;
  tagline?: string;
  /** Replaces the logo. It must fill its parent. A short window shows neither. */
  picture?: ReactNode;
  /** The sheet's heading. */
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Opposite the back button. */
  headerButton?: ReactNode;
  /** Pinned under the sheet on a phone, and the end of the card on a tablet. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The logo on a gradient, above a white sheet on a phone and a centred card on a tablet. */
export function HeroLayout({
  name = 'Kerfbench',
  tagline,
  picture,
  title,
  subtitle,
  onBack,
  headerButton,
  footer,
  children,
}: HeroLayoutProps) {
  const { height, isTablet, isShort, isNarrow, gutter } = useWindowLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const focusScrollProps = useScrollToFocus();
  const isTall = height >= TALL_WINDOW_HEIGHT;
  const pinsFooter = !isTablet || isShort;
  const isNameBetweenButtons = isNarrow && isShort && Boolean(headerButton);
  const shortNameVariant = isNameBetweenButtons ? 'bodyStrong' : 'heading';
  const discSize = isTall ? sizes.heroTile : sizes.touchTarget;
  const pictureHeight = height * PICTURE_HEIGHT_FRACTIONS[isTablet ? 'tablet' : 'phone'];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <HeroBackdrop />
      <ScrollView
        {...focusScrollProps}
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: top }}
        contentContainerStyle={[styles.content, isTablet && { paddingBottom: bottom + gutter }]}
      >
        <View
          style={[
            styles.hero,
            picture && !isShort ? styles.pictureHero : isTall && styles.tallHero,
            isNameBetweenButtons && styles.heroBesideBack,
          ]}
        >
          {picture && !isShort && (
            <View style={[styles.picture, { height: pictureHeight }]}>{picture}</View>
          )}
          <View style={[styles.brand, !isTall && styles.brandRow]}>
            {!picture && (
              <View style={[styles.disc, { width: discSize, height: discSize }]}>
                <Logo size={discSize * 0.55} />
              </View>
            )}
            <Text
              variant={isTall ? 'title' : shortNameVariant}
              color="accentDeep"
              maxFontSizeMultiplier={1}
            >
              {name}
            </Text>
          </View>
          {isTall && tagline && (
            <Text color="accentDeep" align="center" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {tagline}
            </Text>
          )}
        </View>
        <View
          style={
            isTablet
              ? [styles.card, !isTall && styles.shortCard]
              : [styles.sheet, { paddingBottom: footer ? spacing.md : bottom + spacing.sm }]
          }
        >
          <Entrance style={styles.form}>
            <View>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle && <Text color="textSecondary">{subtitle}</Text>}
            </View>
            {children}
            {!pinsFooter && footer}
          </Entrance>
        </View>
        {onBack && (
          <View style={[styles.headerButton, { left: left + gutter }]}>
            <IconButton icon="chevron-back" label="Back" onPress={onBack} />
          </View>
        )}
        {headerButton && (
          <View style={[styles.headerButton, { right: right + gutter }]}>
            <MaxFontScaleContext value={isNarrow ? 1 : LIMITED_FONT_SCALE}>
              {headerButton}
            </MaxFontScaleContext>
          </View>
        )}
      </ScrollView>
      {footer && pinsFooter && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.sm) }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget + 2 * spacing.md,
    padding: spacing.md,
  },
  tallHero: { paddingVertical: spacing.xl },
  pictureHero: { paddingTop: spacing.xl },
  heroBesideBack: { alignItems: 'flex-start', paddingLeft: spacing.lg + sizes.button },
  picture: { width: '100%', maxWidth: sizes.formWidth },
  brand: { alignItems: 'center', gap: spacing.sm },
  brandRow: { flexDirection: 'row' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  sheet: {
    flexGrow: 1,
    padding: spacing.xl,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  card: {
    alignSelf: 'center',
    width: CARD_WIDTH,
    padding: spacing.xxxl,
    paddingBottom: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  shortCard: { paddingTop: spacing.lg },
  footer: {
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  footerContent: { gap: spacing.sm, width: '100%', maxWidth: sizes.dialogWidth },
  form: { gap: spacing.md },
  headerButton: { position: 'absolute', top: spacing.md },
});
