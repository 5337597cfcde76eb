import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Tone } from '@core/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'disabled' | 'accessibilityLabel'>;
}

/** An inline message, with the action that resolves it. */
export function Notice({ message, title, tone = 'accent', icon, action }: NoticeProps) {
  const { foreground, background } = tones[tone];
  useErrorAnnouncement(tone === 'danger' ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'}
        size={sizes.iconSmall + 2}
        color={foreground}
      />
      <View style={styles.body}>
        <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
          {title ? (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="note">{message}</Text>
        </View>
        {action && <Button {...action} variant="plain" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  body: { flex: 1, gap: spacing.sm },
  action: { alignSelf: 'flex-start', backgroundColor: colors.card },
});
