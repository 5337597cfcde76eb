import { PartDrawing } from '@/components/cutList/PartDrawing';
import { getPartTexts } from '@/components/cutList/partTexts';
import { PropertyRow } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { describeBoard, describeGroove, isCuttable, type CutPart } from '@core/cutList';

export function PanelDetails({ part }: { part: CutPart }) {
  const display = useLengthDisplay();
  const { unit } = display;
  const { finishedSize, cutSize, edges, edgeBand } = getPartTexts(part, display);
  return (
    <>
      <PropertyRow label="Finished size" value={`${finishedSize} ${unit}`} />
      <PropertyRow label="Cut size" value={isCuttable(part) ? `${cutSize} ${unit}` : cutSize} />
      <PropertyRow label="Board" value={describeBoard(part, unit)} />
      <PropertyRow label="Bands" value={edgeBand ? `${edges} · ${edgeBand}` : edges} />
      {part.grooves.map((groove, index) => (
        <PropertyRow key={index} label="Groove" value={describeGroove(groove, unit)} />
      ))}
      <PartDrawing part={part} unit={unit} />
    </>
  );
}
