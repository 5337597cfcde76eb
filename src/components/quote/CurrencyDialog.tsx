import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button, EmptyState, ModalSheet, OptionCard, SearchField, Text } from '@/components/ui';
import { useServices } from '@/stores/StoresProvider';
import {
  changeCurrency,
  getCurrencyDecimalCount,
  hasPrices,
  searchCurrencies,
  type PriceHandling,
} from '@core/quote';
import { spacing } from '@core/theme';

import type { QuoteEditor } from './useQuoteEditor';

function describeChange(oldCode: string, newCode: string): string {
  const message = `Kerfbench doesn't convert prices. Keep the figures, so that 12 ${oldCode} becomes 12 ${newCode}, or clear them and enter new ones.`;
  return getCurrencyDecimalCount(newCode) < getCurrencyDecimalCount(oldCode)
    ? `${message} A figure with more decimals than ${newCode} has is cleared either way.`
    : message;
}

export function CurrencyDialog({ editor, onClose }: { editor: QuoteEditor; onClose: () => void }) {
  const { currencyCode } = editor.quote;
  const deviceCode = useServices().locale.currencyCode ?? currencyCode;
  const [query, setQuery] = useState('');
  const [chosenCode, setChosenCode] = useState<string | null>(null);

  function applyCurrency(code: string, priceHandling: PriceHandling) {
    editor.editQuote((quote) => changeCurrency(quote, code, priceHandling));
    onClose();
  }

  function chooseCurrency(code: string) {
    if (code === currencyCode) onClose();
    else if (hasPrices(editor.quote)) setChosenCode(code);
    else applyCurrency(code, 'clearPrices');
  }

  if (chosenCode) {
    return (
      <ModalSheet
        title={`Change to ${chosenCode}?`}
        onClose={onClose}
        footer={
          <>
            <Button
              label="Keep the figures"
              onPress={() => applyCurrency(chosenCode, 'keepFigures')}
            />
            <Button
              label="Clear all prices"
              variant="dangerTint"
              onPress={() => applyCurrency(chosenCode, 'clearPrices')}
            />
          </>
        }
      >
        <Text color="textSecondary">{describeChange(currencyCode, chosenCode)}</Text>
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title="Currency" scrolls={false} onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label="Search currencies"
          surface="inset"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        role="radiogroup"
        aria-label="Currency"
        data={searchCurrencies(query, [currencyCode, deviceCode])}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: { code, name, sign } }) => (
          <OptionCard
            title={name === code ? code : `${code} · ${name}`}
            checked={code === currencyCode}
            trailing={
              <Text color="textSecondary" aria-hidden>
                {sign}
              </Text>
            }
            onPress={() => chooseCurrency(code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No currency found"
            message="Type its three-letter code, such as GEL."
          />
        }
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
