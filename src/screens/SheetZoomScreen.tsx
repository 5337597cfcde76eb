import { CurrentRunGuard } from '@/components/sheets/CurrentRunGuard';
import { MissingRun } from '@/components/sheets/MissingRun';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { SheetInspector } from '@/components/sheets/zoom/SheetInspector';
import type { RootScreenProps } from '@/navigation/routes';
import type { CutList } from '@core/cutList';
import { listSheets, type OptimizeRun, type RunSheet } from '@core/sheetLayout';

export function SheetZoomScreen({ navigation, route }: RootScreenProps<'SheetZoom'>) {
  const { projectId, boardKey, sheetIndex } = route.params;

  function showSheet(sheet: RunSheet) {
    navigation.setParams({ boardKey: sheet.boardLayout.boardKey, sheetIndex: sheet.sheetIndex });
  }

  function renderSheet(run: OptimizeRun, cutList: CutList) {
    const sheets = listSheets(run);
    const sheet = sheets.filter(({ boardLayout }) => boardLayout.boardKey === boardKey)[sheetIndex];
    if (!sheet) return <MissingRun isOutOfDate />;
    return (
      <>
        <SheetHeader sheets={sheets} sheet={sheet} width="full" onChange={showSheet} />
        <SheetInspector key={`${boardKey}/${sheetIndex}`} sheet={sheet} cutList={cutList} />
      </>
    );
  }

  return (
    <CurrentRunGuard projectId={projectId} title="Sheet">
      {renderSheet}
    </CurrentRunGuard>
  );
}
