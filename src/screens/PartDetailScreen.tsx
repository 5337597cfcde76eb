import { StyleSheet, View } from 'react-native';

import { MissingProject } from '@/components/app/MissingProject';
import { MissingPart } from '@/components/cutList/MissingPart';
import { PartControls } from '@/components/cutList/PartControls';
import { PartOverview } from '@/components/cutList/PartOverview';
import { PartProperties } from '@/components/cutList/PartProperties';
import { SaveChangesButton } from '@/components/editor/draft/SaveChangesButton';
import { useHasEditor } from '@/components/editor/draft/useHasEditor';
import { PartToolList } from '@/components/tools/PartToolList';
import { Screen, ScreenHeader, ScrollContent } from '@/components/ui';
import { useCutList } from '@/hooks/useCutList';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@core/theme';

export function PartDetailScreen({ navigation, route }: RootScreenProps<'PartDetail'>) {
  const { projectId, partId } = route.params;
  const project = useCutList(projectId);
  const { unit } = useLengthDisplay();
  const { isTablet } = useWindowLayout();
  const hasEditor = useHasEditor(projectId, 'CutList');
  if (!project) return <MissingProject />;

  const part = project.cutList.parts.find(({ id }) => id === partId);
  if (!part) return <MissingPart projectId={projectId} />;

  const properties = <PartProperties part={part} unit={unit} />;
  const columnStyle = [styles.column, isTablet && styles.tabletColumn];
  return (
    <Screen>
      <ScreenHeader
        title={`${part.code} · ${part.label}`}
        subtitle={`${part.itemName} · ${unit}`}
        width="content"
        onBack={navigation.goBack}
      >
        {!hasEditor && <SaveChangesButton projectId={projectId} />}
      </ScreenHeader>
      <ScrollContent width="content" contentContainerStyle={isTablet && styles.tabletContent}>
        <View style={columnStyle}>
          <PartOverview part={part} unit={unit} />
          {isTablet && properties}
        </View>
        <View style={columnStyle}>
          <PartToolList projectId={projectId} content={project.content} part={part} />
          <PartControls projectId={projectId} project={project} part={part} unit={unit} />
          {!isTablet && properties}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabletContent: { flexDirection: 'row', gap: spacing.xl },
  column: { gap: spacing.md },
  tabletColumn: { flex: 1 },
});
