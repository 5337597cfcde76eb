import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChipGroup, EmptyState, ModalSheet, SearchField, type Option } from '@/components/ui';
import { useProjects } from '@/hooks/useProjects';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { categoryNames } from '@core/catalog';
import { spacing } from '@core/theme';
import { PLAN_CATEGORIES } from '@core/types';

import { findAddEntries, type AddEntry, type AddSection } from './addEntries';
import { AddTile } from './AddTile';

const SECTION_NAMES: Record<AddSection, string> = {
  ...categoryNames,
  components: 'Components',
  saved: 'My plans',
};
const SECTION_OPTIONS: Option<AddSection>[] = [
  ...new Set(['cabinet', 'components', 'saved', ...PLAN_CATEGORIES] as const),
].map((value) => ({ value, label: SECTION_NAMES[value] }));

interface AddDrawerProps {
  section: AddSection;
  onChangeSection: (section: AddSection) => void;
  onAdd: (entry: AddEntry) => void;
  onClose: () => void;
}

export function AddDrawer({ section, onChangeSection, onAdd, onClose }: AddDrawerProps) {
  const { projects } = useProjects();
  const { isCompact, isTablet, isLandscape } = useWindowLayout();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const phoneColumnCount = isCompact ? 2 : 3;

  function changeSection(newSection: AddSection) {
    setQuery('');
    onChangeSection(newSection);
  }

  const emptyState = isSearching ? (
    <EmptyState
      icon="search-outline"
      title="Nothing found"
      message="Try another word, such as sink, corner or worktop."
    />
  ) : (
    <EmptyState
      icon="bookmark-outline"
      title="No saved plans yet"
      message="Save a plan from the Catalog, and you can add it here at your sizes."
    />
  );

  return (
    <ModalSheet title="Add to the room" scrolls={false} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label="Search" surface="inset" value={query} onChangeText={setQuery} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.sections}
        contentContainerStyle={styles.sectionChips}
      >
        <ChipGroup
          label="Section"
          options={SECTION_OPTIONS}
          value={isSearching ? null : section}
          onChange={changeSection}
        />
      </ScrollView>
      <FlashList
        // The key shows each new result from its top.
        key={`${section}/${query}`}
        data={findAddEntries(section, query, projects)}
        numColumns={isTablet || isLandscape ? 4 : phoneColumnCount}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <AddTile entry={item} onPress={() => onAdd(item)} />}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.grid}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  sections: { flexGrow: 0, flexShrink: 0 },
  sectionChips: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  grid: { paddingHorizontal: spacing.md },
});
