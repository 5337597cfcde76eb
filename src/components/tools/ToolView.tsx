import { StyleSheet } from 'react-native';

import {
  IconButton,
  Notice,
  Screen,
  ScreenHeader,
  SegmentedControl,
  StatRow,
  UNIT_OPTIONS,
} from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { toolDefinitions, type PartPresets, type ToolId, type ToolInputs } from '@core/calculators';
import { sizes, tones } from '@core/theme';

import { DiagramCard } from './DiagramCard';
import { ResultDetails } from './ResultDetails';
import { ToolForm } from './ToolForm';
import { ToolLayout } from './ToolLayout';
import { useToolForm } from './useToolForm';

interface ToolViewProps<Id extends ToolId> {
  toolId: Id;
  /** Names the part that `presets` come from. */
  subtitle?: string;
  presets?: PartPresets;
}

export function ToolView<Id extends ToolId>({ toolId, subtitle, presets }: ToolViewProps<Id>) {
  const navigation = useRootNavigation();
  const { name, summary, calculator } = toolDefinitions[toolId];
  const form = useToolForm<ToolInputs[Id]>(toolId, calculator, presets?.[toolId] ?? []);
  const { result, error, unit } = form;

  const statColor = error ? 'textMuted' : tones[result?.advice?.tone ?? 'accent'].foreground;
  const diagram = result ? (
    <DiagramCard diagram={result.diagram} unit={unit} errorMessage={error?.message}>
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={form.setUnit}
        style={styles.unitPicker}
      />
    </DiagramCard>
  ) : (
    error && <Notice tone="danger" message={error.message} />
  );
  return (
    <Screen>
      <ScreenHeader
        title={name}
        subtitle={subtitle ?? summary}
        width="content"
        onBack={navigation.goBack}
      >
        <IconButton
          icon="refresh"
          label="Reset"
          disabled={!form.canReset}
          onPress={form.resetInput}
        />
      </ScreenHeader>
      {form.isLoaded && (
        <ToolLayout
          diagram={diagram}
          stats={result && <StatRow stats={result.stats} color={statColor} />}
          form={<ToolForm form={form} />}
          details={result && <ResultDetails result={result} unit={unit} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Without a width, Yoga stretches the control over the whole row, because its segments grow.
  unitPicker: { width: UNIT_OPTIONS.length * sizes.button },
});
