import { Button, EmptyState, ScreenHeader, ScrollContent } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { NEWER_APP_MESSAGE } from '@/services/projects/projectContent';
import { describeContentError, findContentErrors, needsNewerApp } from '@core/project';
import type { ProjectContent, Unit } from '@core/types';

function describeCause(content: ProjectContent, unit: Unit): string {
  if (needsNewerApp(content)) return NEWER_APP_MESSAGE;
  const [error] = findContentErrors(content);
  return error
    ? describeContentError(error, unit)
    : 'Add a plan or a panel to the design, and its quantities appear here.';
}

/** Replaces the quote while the design gives no reliable quantities. */
export function UnquotableProject({ content }: { content: ProjectContent }) {
  const navigation = useRootNavigation();
  const { unit } = useLengthDisplay();
  return (
    <>
      <ScreenHeader title="Quote" subtitle={content.name} onBack={navigation.goBack} />
      <ScrollContent>
        <EmptyState
          icon="pricetag-outline"
          title="Nothing to quote yet"
          message={describeCause(content, unit)}
        >
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollContent>
    </>
  );
}
