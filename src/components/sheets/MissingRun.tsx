import { Button, EmptyState, ScrollContent } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export const OUT_OF_DATE_TEXT = {
  title: 'This layout is out of date',
  message: "The project's parts have changed since it was made. Run again before you cut.",
};

const NO_RUN_TEXT = {
  title: 'No layout yet',
  message: 'Run the optimizer to lay this project out on sheets.',
};

/** A screen's body when there is no run that it may show. */
export function MissingRun({ isOutOfDate = false }: { isOutOfDate?: boolean }) {
  const navigation = useRootNavigation();
  return (
    <ScrollContent>
      <EmptyState
        {...(isOutOfDate ? OUT_OF_DATE_TEXT : NO_RUN_TEXT)}
        icon={isOutOfDate ? 'warning-outline' : 'layers-outline'}
        tone={isOutOfDate ? 'warning' : 'accent'}
      >
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </ScrollContent>
  );
}
