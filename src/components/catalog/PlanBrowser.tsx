import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  CardGrid,
  ChipStrip,
  EmptyState,
  SearchField,
  useColumnStyle,
  type Option,
} from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { categoryNames, searchPlanTemplates, type PlanTemplate } from '@core/catalog';
import { spacing } from '@core/theme';
import { PLAN_CATEGORIES, type PlanCategory } from '@core/types';

import { PlanCard } from './PlanCard';

const CATEGORY_OPTIONS: Option<PlanCategory | null>[] = [
  { value: null, label: 'All' },
  ...PLAN_CATEGORIES.map((value) => ({ value, label: categoryNames[value] })),
];

interface PlanBrowserProps {
  /** Left out in a short window. */
  header?: ReactNode;
  onSelect: (template: PlanTemplate) => void;
}

/** The search field, the category strip and the grid of matching plans. */
export function PlanBrowser({ header, onSelect }: PlanBrowserProps) {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<PlanCategory | null>(null);
  const columnStyle = useColumnStyle('grid');
  const { isShort, isLandscape, gutter } = useWindowLayout();
  // On a phone in landscape, stacked filters leave no room for a card.
  const isShortWindow = isShort && isLandscape;

  const emptyState =
    category !== null && searchPlanTemplates(query).length > 0 ? (
      <EmptyState
        icon="search-outline"
        title={`No match in ${categoryNames[category]}`}
        message="Other categories have plans that match your search."
      >
        <Button label="Search all plans" variant="secondary" onPress={() => setCategory(null)} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="search-outline"
        title="No plans found"
        message="Try another word, such as wardrobe, drawers or kitchen."
      >
        <Button label="Browse plans" variant="secondary" onPress={() => setQuery('')} />
      </EmptyState>
    );

  return (
    <>
      {!isShortWindow && header}
      <View style={[columnStyle, styles.filters, isShortWindow && styles.filterRow]}>
        <View
          style={
            isShortWindow
              ? [styles.inlineSearch, { paddingLeft: gutter }]
              : { paddingHorizontal: gutter }
          }
        >
          <SearchField label="Search plans" value={query} onChangeText={setQuery} />
        </View>
        <View style={isShortWindow && styles.inlineCategories}>
          <ChipStrip
            label="Category"
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={setCategory}
          />
        </View>
      </View>
      <CardGrid
        scrollResetKey={`${category}/${query}`}
        data={searchPlanTemplates(query, category)}
        keyExtractor={(template) => template.id}
        renderCard={(template) => <PlanCard template={template} onPress={onSelect} />}
        emptyState={emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: 0, paddingBottom: spacing.sm },
  filterRow: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingTop: spacing.sm },
  inlineSearch: { flex: 2 },
  inlineCategories: { flex: 3 },
});
