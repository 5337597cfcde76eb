import { StyleSheet, View } from 'react-native';

import { Button, IconButton, ScreenHeader, SearchField, useColumnStyle } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@core/theme';

interface HomeHeaderProps {
  canSearch: boolean;
  /** null while the search field is closed. */
  query: string | null;
  onChangeQuery: (query: string | null) => void;
}

export function HomeHeader({ canSearch, query, onChangeQuery }: HomeHeaderProps) {
  const navigation = useRootNavigation();
  const { hasTopBar } = useWindowLayout();
  const columnStyle = useColumnStyle('grid');

  if (query !== null) {
    return (
      <View style={[columnStyle, styles.searchBar]}>
        <View style={styles.searchField}>
          <SearchField
            label="Search projects"
            value={query}
            onChangeText={onChangeQuery}
            autoFocus
          />
        </View>
        <Button
          label="Cancel"
          accessibilityLabel="Cancel search"
          variant="plain"
          size="small"
          onPress={() => onChangeQuery(null)}
          style={styles.cancelButton}
        />
      </View>
    );
  }
  return (
    <ScreenHeader title="Projects" width="grid">
      {canSearch && (
        <IconButton icon="search-outline" label="Search" onPress={() => onChangeQuery('')} />
      )}
      {!hasTopBar && (
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  searchBar: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  searchField: { flex: 1 },
  cancelButton: { paddingRight: spacing.xs },
});
