import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { LIMITED_FONT_SCALE, Text, Touchable } from '@/components/ui';
import { IDENTITY_PROVIDER_NAMES, type IdentityProvider } from '@core/accounts';
import { GOOGLE_LOGO_SVG, googleColors, radii, sizes, spacing } from '@core/theme';

interface ProviderButtonProps {
  provider: IdentityProvider;
  onPress: () => void;
}

/** Apple's button is the system's own. Google's follows its guidelines at the same size. */
export function ProviderButton({ provider, onPress }: ProviderButtonProps) {
  const label = `Continue with ${IDENTITY_PROVIDER_NAMES[provider]}`;
  if (provider === 'apple') {
    return (
      <AppleAuthenticationButton
        aria-label={label}
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={AppleAuthenticationButtonStyle.BLACK}
        cornerRadius={radii.control}
        onPress={onPress}
        style={styles.apple}
      />
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.google}>
      <SvgXml xml={GOOGLE_LOGO_SVG} width={sizes.icon} height={sizes.icon} aria-hidden />
      <Text
        variant="subheading"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.googleLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  apple: { width: '100%', height: sizes.field },
  google: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: googleColors.stroke,
    borderRadius: radii.control,
    backgroundColor: googleColors.fill,
  },
  googleLabel: { flexShrink: 1, color: googleColors.text, fontWeight: '500' },
});
