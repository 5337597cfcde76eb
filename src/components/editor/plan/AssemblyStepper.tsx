import { StyleSheet, View } from 'react-native';

import { PART_TILE_WIDTH, PartTile } from '@/components/cutList/PartTile';
import {
  Button,
  IconTile,
  LIMITED_FONT_SCALE,
  ListRow,
  OptionCard,
  ProgressBar,
  Text,
} from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import {
  describeHardware,
  describeHardwareQty,
  formatFinishedSize,
  type CutPart,
} from '@core/cutList';
import { spacing } from '@core/theme';
import type { AssemblyStep } from '@core/types';

import type { PlanView } from './usePlanView';
import { PaneSection } from '../layout/PaneSection';

const HARDWARE_TILE_SIZE = 36;

function Quantity({ text }: { text: string }) {
  return (
    <Text variant="bodyStrong" color="textSecondary" numeric>
      × {text}
    </Text>
  );
}

/** What to do in `step`, with the parts and hardware that it takes. */
export function AssemblyStepDetails({ step, parts }: { step: AssemblyStep; parts: CutPart[] }) {
  const display = useLengthDisplay();
  return (
    <>
      <Text variant="note" color="textSecondary">
        {step.instruction}
      </Text>
      {parts
        .filter(({ id }) => step.partIds.includes(id))
        .map((part) => (
          <ListRow
            key={part.id}
            flush
            title={part.label}
            subtitle={`${formatFinishedSize(part, display)} ${display.unit}`}
            leading={<PartTile part={part} />}
            trailing={<Quantity text={String(part.qty)} />}
          />
        ))}
      {step.hardware.map((hardware, index) => (
        <ListRow
          key={index}
          flush
          title={describeHardware(hardware, display.unit)}
          leading={
            <View style={styles.hardwareTile}>
              <IconTile icon="construct-outline" tone="neutral" size={HARDWARE_TILE_SIZE} />
            </View>
          }
          trailing={<Quantity text={describeHardwareQty(hardware)} />}
        />
      ))}
    </>
  );
}

/** Every step, for going straight to one. */
export function AssemblyStepList({ view }: { view: PlanView }) {
  return (
    <View role="radiogroup" aria-label="All steps" style={styles.stepList}>
      <PaneSection title="All steps">
        {view.steps.map(({ title }, index) => (
          <OptionCard
            key={title}
            title={`${index + 1}. ${title}`}
            checked={index === view.stepIndex}
            onPress={() => view.setStepIndex(index)}
          />
        ))}
      </PaneSection>
    </View>
  );
}

export function AssemblyNavigation({ view }: { view: PlanView }) {
  const { steps, stepIndex, setStepIndex } = view;

  function finishAssembly() {
    setStepIndex(0);
    view.goBack();
  }

  const isLastStep = stepIndex === steps.length - 1;
  return (
    <View style={styles.navigation}>
      <View style={styles.progress}>
        <Text variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE} numeric>
          Step {stepIndex + 1} of {steps.length}
        </Text>
        <ProgressBar label="Assembly" fraction={(stepIndex + 1) / steps.length} />
      </View>
      <Button
        label="Back"
        accessibilityLabel="Back one step"
        variant="neutral"
        disabled={stepIndex === 0}
        onPress={() => setStepIndex(stepIndex - 1)}
      />
      <Button
        label={isLastStep ? 'Done' : 'Next'}
        trailingIcon={isLastStep ? 'checkmark' : 'chevron-forward'}
        onPress={isLastStep ? finishAssembly : () => setStepIndex(stepIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hardwareTile: { width: PART_TILE_WIDTH, alignItems: 'center' },
  // Stays at the bottom of a tall pane, so that the rows do not move from step to step.
  stepList: { marginTop: 'auto', paddingTop: spacing.lg },
  navigation: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: { flex: 1, gap: spacing.xs, paddingRight: spacing.sm },
});
