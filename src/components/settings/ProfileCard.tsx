import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useUser } from '@/hooks/useSession';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { IDENTITY_PROVIDER_NAMES } from '@core/accounts';
import { colors, radii, sizes } from '@core/theme';

const METHOD_NAMES = { ...IDENTITY_PROVIDER_NAMES, password: 'E-mail' };

export function ProfileCard() {
  const { email, signInMethod, createdAt } = useUser();
  const { isCompact } = useWindowLayout();
  return (
    <Card style={!isCompact && styles.row}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="heading" color="onAccent" maxFontSizeMultiplier={1}>
          {email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="bodyStrong">{email}</Text>
        <Text variant="caption" color="textMuted">
          {`${METHOD_NAMES[signInMethod]} sign-in · Joined ${dayjs(createdAt).format('MMM YYYY')}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  avatar: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  details: { flexShrink: 1 },
});
