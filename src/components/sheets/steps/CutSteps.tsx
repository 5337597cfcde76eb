import { useKeepAwake } from 'expo-keep-awake';
import uniq from 'lodash/uniq';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionBar,
  Button,
  EmptyState,
  LIMITED_FONT_SCALE,
  ProgressBar,
  ScreenHeader,
  ScrollContent,
  Text,
} from '@/components/ui';
import { useCutProgress } from '@/hooks/useCutProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useServices } from '@/stores/StoresProvider';
import { formatCount, type CutList } from '@core/cutList';
import { listCutSteps, type OptimizeRun } from '@core/sheetLayout';
import { sizes, spacing } from '@core/theme';

import { SheetHeader } from '../SheetHeader';
import { CutStepView } from './CutStepView';

/** In a lower window, taller buttons would hide the measurement or the sheet. */
const MIN_TALL_BUTTON_WINDOW_HEIGHT = 640;

interface CutStepsProps {
  projectId: string;
  run: OptimizeRun;
  cutList: CutList;
}

export function CutSteps({ projectId, run, cutList }: CutStepsProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const { height, isLandscape } = useWindowLayout();
  const { stepIndex, setStepIndex } = useCutProgress(projectId);
  const steps = useMemo(() => listCutSteps(run), [run]);
  const sheets = useMemo(() => uniq(steps.map(({ sheet }) => sheet)), [steps]);
  const step = steps[stepIndex];
  const width = isLandscape ? 'grid' : 'content';
  const buttonStyle = height >= MIN_TALL_BUTTON_WINDOW_HEIGHT && styles.tallButton;

  function goToStep(index: number) {
    setStepIndex(index);
    haptics.playFeedback(index === steps.length ? 'success' : 'snap');
  }

  return (
    <>
      {step ? (
        <SheetHeader
          sheets={sheets}
          sheet={step.sheet}
          width={width}
          onChange={(target) => goToStep(steps.findIndex(({ sheet }) => sheet === target))}
        />
      ) : (
        <ScreenHeader title="Cut steps" width={width} onBack={navigation.goBack} />
      )}
      <ScrollContent width={width}>
        {step ? (
          <>
            <View style={styles.progress}>
              <Text variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE} numeric>
                {`Cut ${stepIndex + 1} of ${steps.length}`}
              </Text>
              <View style={styles.progressBar}>
                <ProgressBar label="Cuts made" fraction={stepIndex / steps.length} />
              </View>
            </View>
            <CutStepView step={step} cutList={cutList} />
          </>
        ) : (
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title="Everything is cut"
            message={`${formatCount(cutList.panelCount, 'part')} from ${formatCount(run.sheetCount, 'sheet')}, in ${formatCount(steps.length, 'cut')}.`}
          >
            {steps.length > 0 && (
              <Button label="Start over" variant="plain" onPress={() => goToStep(0)} />
            )}
          </EmptyState>
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          label="Back"
          accessibilityLabel="Back one cut"
          variant="secondary"
          icon="arrow-back"
          disabled={stepIndex === 0}
          onPress={() => goToStep(stepIndex - 1)}
          style={buttonStyle}
        />
        <Button
          label={step ? 'Next' : 'Done'}
          trailingIcon={step ? 'arrow-forward' : 'checkmark'}
          onPress={step ? () => goToStep(stepIndex + 1) : navigation.goBack}
          style={buttonStyle}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  progressBar: { flex: 1 },
  tallButton: { minHeight: sizes.heroTile },
});
