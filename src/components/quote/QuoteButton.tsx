import { Button, IconButton } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** Opens the project's quote from a screen header. */
export function QuoteButton({ projectId }: { projectId: string }) {
  const navigation = useRootNavigation();
  const { isNarrow, isCompact } = useWindowLayout();
  const openQuote = () => navigation.navigate('Quote', { projectId });
  return isNarrow || isCompact ? (
    <IconButton icon="pricetag-outline" label="Quote" onPress={openQuote} />
  ) : (
    <Button label="Quote" variant="secondary" size="small" onPress={openQuote} />
  );
}
