import { Button, ButtonRow, ModalSheet, Notice, Text } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { formatCount, type CutList } from '@core/cutList';
import { describeRunProblem, findRunProblems, type RunSettings } from '@core/sheetLayout';

interface RunDialogProps {
  cutList: CutList;
  settings: RunSettings;
  /** Of the run that a new one would replace. */
  completedCutCount: number;
  onRetry: (settings: RunSettings) => void;
  onConfirm: () => void;
  onClose: () => void;
}

/**
 * Lists the problems that prevent a run or, when there are none, asks before a partly cut layout
 * is replaced. One follows the other in the same modal, because iOS presents one at a time.
 */
export function RunDialog(props: RunDialogProps) {
  const { cutList, settings, onClose } = props;
  const { unit } = useLengthDisplay();
  const problems = findRunProblems(cutList, settings);
  const canRun = problems.length === 0;
  const untrimmedSettings = { ...settings, trimMm: 0 };
  const isTrimTheCause = !canRun && findRunProblems(cutList, untrimmedSettings).length === 0;

  return (
    <ModalSheet
      title={canRun ? 'Replace your layout?' : "Can't lay this out"}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Go back" variant="neutral" onPress={onClose} />
          {canRun && <Button label="Replace" onPress={props.onConfirm} />}
          {isTrimTheCause && (
            <Button label="Run without trim" onPress={() => props.onRetry(untrimmedSettings)} />
          )}
        </ButtonRow>
      }
    >
      {canRun && (
        <Text color="textSecondary">
          You have made {formatCount(props.completedCutCount, 'cut')} from the last layout. A new
          one starts again from whole sheets.
        </Text>
      )}
      {problems.map((problem, index) => (
        <Notice key={index} tone="danger" {...describeRunProblem(problem, unit)} />
      ))}
    </ModalSheet>
  );
}
