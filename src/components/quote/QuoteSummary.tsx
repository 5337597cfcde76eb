import { StyleSheet, View } from 'react-native';

import {
  Card,
  IconTile,
  ListGroup,
  ListRow,
  PropertyRow,
  SectionHeader,
  SwitchRow,
} from '@/components/ui';
import { useOpenShareScreen } from '@/hooks/useOpenShareScreen';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MAX_MARKUP_PCT, MAX_TAX_PCT } from '@core/project';
import { colors } from '@core/theme';

import { describeSubtotal, SECTION_TITLES } from './CostSection';
import { FactorRow } from './FactorRow';
import { PriceCard } from './PriceCard';
import type { QuoteEditor } from './useQuoteEditor';

/** From the costs to the client's price. */
export function QuoteSummary({ editor }: { editor: QuoteEditor }) {
  const { quote, lines, totals, isReadOnly, editQuote, formatAmount } = editor;
  const { isNarrow } = useWindowLayout();
  const openShareScreen = useOpenShareScreen(editor.projectId);
  const lineKinds = [...new Set(lines.map((line) => line.kind))];
  return (
    <>
      <PriceCard editor={editor} />
      <ListGroup padded>
        <FactorRow
          title="Markup"
          detail={totals ? `Adds ${formatAmount(totals.markupMinor)}` : 'On all your costs'}
          leading={<IconTile icon="trending-up-outline" tone="success" />}
          value={quote.markupPct}
          max={MAX_MARKUP_PCT}
          suffix="%"
          disabled={isReadOnly}
          onChange={(value) => editQuote((latest) => ({ ...latest, markupPct: value ?? 0 }))}
        />
        <FactorRow
          title="Tax"
          detail={totals ? `Adds ${formatAmount(totals.price.taxMinor)}` : 'On costs and markup'}
          leading={<IconTile icon="business-outline" tone="neutral" />}
          value={quote.taxPct}
          max={MAX_TAX_PCT}
          suffix="%"
          disabled={isReadOnly}
          onChange={(value) => editQuote((latest) => ({ ...latest, taxPct: value ?? 0 }))}
        />
        <SwitchRow
          flush
          icon={isNarrow ? undefined : 'link-outline'}
          title="Show the total on the link"
          subtitle={
            totals
              ? 'Saving a new total asks your client to approve again.'
              : 'It appears there once nothing is missing.'
          }
          value={quote.showsTotalOnLink}
          disabled={isReadOnly}
          onChange={(showsTotalOnLink) => editQuote((latest) => ({ ...latest, showsTotalOnLink }))}
        />
      </ListGroup>
      <ListGroup>
        <ListRow icon="share-outline" title="Share with client" onPress={openShareScreen} />
      </ListGroup>
      <SectionHeader title="Your figures" detail="Only you see these" />
      <Card>
        {lineKinds.map((kind) => (
          <PropertyRow
            key={kind}
            label={SECTION_TITLES[kind]}
            value={describeSubtotal(editor, kind) ?? ''}
          />
        ))}
        {totals && (
          <>
            <View style={styles.divider} />
            <PropertyRow label="All costs" value={formatAmount(totals.costMinor)} />
            <PropertyRow label="Markup" value={formatAmount(totals.markupMinor)} />
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.divider },
});
