import { IconButton, ScreenHeader, type ColumnWidth } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { describeBoard } from '@core/cutList';
import { describeSheetNumber, type RunSheet } from '@core/sheetLayout';

interface SheetHeaderProps {
  sheets: readonly RunSheet[];
  /** One of `sheets`. */
  sheet: RunSheet;
  width: ColumnWidth;
  onChange: (sheet: RunSheet) => void;
}

/** A screen header that names a sheet, with buttons to its neighbours. */
export function SheetHeader({ sheets, sheet, width, onChange }: SheetHeaderProps) {
  const navigation = useRootNavigation();
  const { unit } = useLengthDisplay();
  const index = sheets.indexOf(sheet);
  const adjacentSheets = [
    { icon: 'arrow-up', label: 'Previous sheet', target: sheets[index - 1] },
    { icon: 'arrow-down', label: 'Next sheet', target: sheets[index + 1] },
  ] as const;
  return (
    <ScreenHeader
      title={describeSheetNumber(sheet)}
      subtitle={describeBoard(sheet.boardLayout.board, unit)}
      width={width}
      onBack={navigation.goBack}
    >
      {sheets.length > 1 &&
        adjacentSheets.map(({ icon, label, target }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            disabled={!target}
            onPress={() => target && onChange(target)}
          />
        ))}
    </ScreenHeader>
  );
}
