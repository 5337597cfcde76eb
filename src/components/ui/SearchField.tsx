import { StyleSheet } from 'react-native';

import { colors, spacing } from '@core/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  /** `card` stands out on the page, `inset` on a card. */
  surface?: 'card' | 'inset';
}

export function SearchField({ label, surface = 'card', ...inputProps }: SearchFieldProps) {
  return (
    <InputBox
      {...inputProps}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={[styles.box, { backgroundColor: colors[surface] }]}
      leading={<Icon name="search-outline" color="textMuted" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: spacing.xs, borderColor: colors.transparent },
});
