import { Button, IconButton } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** In unscaled text points. A narrower header has room for an icon only. */
const MIN_LABEL_WIDTH = 350;

/** Opens the project's quote from a screen header. */
export function QuoteButton({ projectId }: { projectId: string }) {
  const navigation = useRootNavigation();
  const { width, fontScale } = useWindowLayout();
  const openQuote = () => navigation.navigate('Quote', { projectId });
  return width / fontScale >= MIN_LABEL_WIDTH ? (
    <Button label="Quote" variant="secondary" size="small" onPress={openQuote} />
  ) : (
    <IconButton icon="pricetag-outline" label="Quote" onPress={openQuote} />
  );
}
