import { useMemo } from 'react';

import { ListRow } from '@/components/ui';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/stores/StoresProvider';
import { formatMoney, getClientTotal } from '@core/quote';
import type { ProjectContent } from '@core/types';

function describeLinkTotal(
  content: ProjectContent | undefined,
  isEdited: boolean,
  languageTag: string,
): string {
  if (!content?.quote) return 'Price the job, and show your client the total';
  const prefix = isEdited ? 'Once you save, the link shows' : 'The link shows';
  if (!content.quote.showsTotalOnLink) return `${prefix} no total`;
  const total = getClientTotal(content);
  return total
    ? `${prefix} ${formatMoney(total, languageTag)}`
    : `${prefix} no total until every line is priced`;
}

/** Says what the client's link shows of the quote, and opens the quote. */
export function QuoteLinkRow({ projectId }: { projectId: string }) {
  const navigation = useRootNavigation();
  const { languageTag } = useServices().locale;
  const { content, hasUnsavedChanges = false } = useCommittedDraft(projectId) ?? {};
  const subtitle = useMemo(
    () => describeLinkTotal(content, hasUnsavedChanges, languageTag),
    [content, hasUnsavedChanges, languageTag],
  );
  return (
    <ListRow
      icon="pricetag-outline"
      tone="success"
      title="Quote"
      subtitle={subtitle}
      onPress={() => navigation.navigate('Quote', { projectId }, { pop: true })}
    />
  );
}
