import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissingProject } from '@/components/app/MissingProject';
import { CutListActions } from '@/components/cutList/CutListActions';
import { CUT_LIST_TABS, CutListBody, type CutListTab } from '@/components/cutList/CutListBody';
import { CutListOptionsSheet } from '@/components/cutList/CutListOptionsSheet';
import { LeaveGuard } from '@/components/editor/draft/LeaveGuard';
import { SaveChangesButton } from '@/components/editor/draft/SaveChangesButton';
import { useHasEditor } from '@/components/editor/draft/useHasEditor';
import { QuoteButton } from '@/components/quote/QuoteButton';
import {
  IconButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
  useColumnStyle,
} from '@/components/ui';
import { useCutList } from '@/hooks/useCutList';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { RootScreenProps } from '@/navigation/routes';
import { sizes, spacing } from '@core/theme';

export function CutListScreen({ navigation, route }: RootScreenProps<'CutList'>) {
  const { projectId } = route.params;
  const project = useCutList(projectId);
  const { unit } = useLengthDisplay();
  const { isTablet } = useWindowLayout();
  const columnStyle = useColumnStyle('content');
  const hasEditor = useHasEditor(projectId, 'CutList');
  const [tab, setTab] = useState<CutListTab>('parts');
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  if (!project) return <MissingProject />;

  const tabs = (
    <SegmentedControl
      role="tab"
      label="Cut list sections"
      options={CUT_LIST_TABS}
      value={tab}
      onChange={setTab}
    />
  );
  return (
    <Screen>
      <ScreenHeader
        title="Cut list"
        subtitle={`${project.content.name} · ${unit}`}
        width="content"
        onBack={navigation.goBack}
      >
        {!hasEditor && <SaveChangesButton projectId={projectId} />}
        {isTablet && <View style={styles.headerTabs}>{tabs}</View>}
        <QuoteButton projectId={projectId} />
        <IconButton
          icon="options-outline"
          label="Cut list options"
          onPress={() => setAreOptionsOpen(true)}
        />
      </ScreenHeader>
      {!isTablet && <View style={[columnStyle, styles.tabs]}>{tabs}</View>}
      <CutListBody
        project={project}
        tab={tab}
        onOpenPart={(partId) => navigation.navigate('PartDetail', { projectId, partId })}
      />
      <CutListActions
        project={project}
        onOptimize={() => navigation.navigate('OptimizeProject', { projectId })}
      />
      {!hasEditor && <LeaveGuard projectId={projectId} />}
      {areOptionsOpen && (
        <CutListOptionsSheet
          projectId={projectId}
          deductBands={project.cutList.deductBands}
          isReadOnly={project.readOnlyMessage !== null}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerTabs: { width: sizes.sidePanelWidth },
  tabs: { paddingBottom: spacing.xs },
});
