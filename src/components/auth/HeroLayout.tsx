import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/app/Logo';
import { Entrance, IconButton, LIMITED_FONT_SCALE, Text } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, shadows, sizes, spacing } from '@core/theme';

import { HeroBackdrop } from './HeroBackdrop';

/** Below this window height, the logo and the name share one row. */
const TALL_WINDOW_HEIGHT = 700;
const CARD_WIDTH = sizes.dialogWidth + 2 * spacing.xxxl;

interface HeroLayoutProps {
  /** The large text under the logo. */
  name?: string;
  tagline: string;
  /** The sheet's heading. */
  title: string;
  onBack?: () => void;
  children: ReactNode;
}

/** The logo on a gradient, above a white sheet on a phone and a centred card on a tablet. */
export function HeroLayout({
  name = 'Kerfbench',
  tagline,
  title,
  onBack,
  children,
}: HeroLayoutProps) {
  const { height, isTablet, gutter } = useWindowLayout();
  const { top, bottom, left } = useSafeAreaInsets();
  const isTall = height >= TALL_WINDOW_HEIGHT;
  const discSize = isTall ? sizes.heroTile : sizes.touchTarget;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <HeroBackdrop />
      <ScrollView
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: top }}
        contentContainerStyle={[styles.content, isTablet && { paddingBottom: bottom + gutter }]}
      >
        <View style={[styles.hero, isTall && styles.tallHero]}>
          <View style={[styles.brand, !isTall && styles.brandRow]}>
            <View style={[styles.disc, { width: discSize, height: discSize }]}>
              <Logo size={discSize * 0.55} />
            </View>
            <Text
              variant={isTall ? 'title' : 'heading'}
              color="accentDeep"
              maxFontSizeMultiplier={1}
            >
              {name}
            </Text>
          </View>
          {isTall && (
            <Text color="accentDeep" align="center" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {tagline}
            </Text>
          )}
        </View>
        <View
          style={
            isTablet
              ? [styles.card, !isTall && styles.shortCard]
              : [styles.sheet, { paddingBottom: bottom + spacing.sm }]
          }
        >
          <Entrance style={styles.form}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
          </Entrance>
        </View>
        {onBack && (
          <View style={[styles.backButton, { left: left + gutter }]}>
            <IconButton icon="chevron-back" label="Back" onPress={onBack} />
          </View>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  hero: { alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  tallHero: { paddingVertical: spacing.xl },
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
  form: { gap: spacing.md },
  backButton: { position: 'absolute', top: spacing.md },
});
