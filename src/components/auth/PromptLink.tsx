import { StyleSheet, View } from 'react-native';

import { Button, Text, type ButtonProps } from '@/components/ui';
import { spacing } from '@core/theme';

interface PromptLinkProps extends Pick<ButtonProps, 'label' | 'onPress'> {
  prompt: string;
}

/** A question and the link that answers it, centred under a form. */
export function PromptLink({ prompt, ...buttonProps }: PromptLinkProps) {
  return (
    <View style={styles.row}>
      <Text variant="note" color="textSecondary">
        {prompt}
      </Text>
      <Button {...buttonProps} variant="plain" size="small" style={styles.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  link: { paddingHorizontal: spacing.sm },
});
