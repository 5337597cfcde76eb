import { useMemo } from 'react';

import { ListRow } from '@/components/ui';
import { useProject } from '@/hooks/useProjects';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/stores/StoresProvider';
import { formatMoney, getClientTotal } from '@core/quote';
import type { ProjectContent } from '@core/types';

function describeLinkTotal(content: ProjectContent | undefined, languageTag: string): string {
  if (!content?.quote) return 'Price the job, and show your client the total';
  if (!content.quote.showsTotalOnLink) return 'The link shows no total';
  const total = getClientTotal(content);
  return total
    ? `The link shows ${formatMoney(total, languageTag)}`
    : 'The link shows no total until every line is priced';
}

/** Says what the client's link shows of the saved quote, and opens the quote. */
export function QuoteLinkRow({ projectId }: { projectId: string }) {
  const navigation = useRootNavigation();
  const { languageTag } = useServices().locale;
  const content = useProject(projectId)?.content;
  const subtitle = useMemo(() => describeLinkTotal(content, languageTag), [content, languageTag]);
  return (
    <ListRow
      icon="pricetag-outline"
      tone="success"
      title="Quote"
      subtitle={subtitle}
      onPress={() => navigation.navigate('Quote', { projectId })}
    />
  );
}
