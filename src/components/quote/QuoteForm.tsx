import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftNotices } from '@/components/editor/draft/DraftNotices';
import { ScrollContent, SegmentedControl, useColumnStyle, type Option } from '@/components/ui';
import { useValidateFields } from '@/hooks/useValidateFields';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { sizes, spacing } from '@core/theme';
import type { ProjectContent } from '@core/types';

import { CostList } from './CostList';
import { QuoteFooter } from './QuoteFooter';
import { QuoteHeader } from './QuoteHeader';
import { QuoteSummary } from './QuoteSummary';
import { UnquotableProject } from './UnquotableProject';
import { useHidesBars } from './useHidesBars';
import { useQuoteEditor } from './useQuoteEditor';

type QuoteTab = 'costs' | 'price';

/** The costs and the price: two tabs, or two columns in a wide window. */
export function QuoteForm({ projectId, content }: { projectId: string; content: ProjectContent }) {
  const editor = useQuoteEditor(projectId, content);
  const { isDesktop } = useWindowLayout();
  const hidesBars = useHidesBars();
  const columnStyle = useColumnStyle();
  const validateFields = useValidateFields();
  const [tab, setTab] = useState<QuoteTab>('costs');
  if (!editor) return <UnquotableProject content={content} />;

  const width = isDesktop ? 'content' : 'form';
  const tabOptions: Option<QuoteTab>[] = [
    { value: 'costs', label: 'Your costs', badgeCount: editor.missingCount },
    { value: 'price', label: "Client's price" },
  ];
  return (
    <>
      <QuoteHeader editor={editor} width={width} />
      {!isDesktop && !hidesBars && (
        <View style={[columnStyle, styles.tabs]}>
          <SegmentedControl
            role="tab"
            label="Quote sections"
            options={tabOptions}
            value={tab}
            onChange={(value) => validateFields() && setTab(value)}
          />
        </View>
      )}
      <ScrollContent key={tab} width={width}>
        <DraftNotices projectId={projectId} />
        <View style={styles.columns}>
          {(isDesktop || tab === 'costs') && (
            <View style={styles.column}>
              <CostList editor={editor} />
            </View>
          )}
          {(isDesktop || tab === 'price') && (
            <View style={[styles.column, isDesktop && styles.sideColumn]}>
              <QuoteSummary editor={editor} />
            </View>
          )}
        </View>
      </ScrollContent>
      <QuoteFooter editor={editor} hidesBar={hidesBars} />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1, gap: spacing.md },
  sideColumn: { maxWidth: sizes.sidePanelWidth },
});
