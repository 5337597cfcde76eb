import { FactRow } from '@/components/cutList/FactRow';
import { PartDrawing } from '@/components/cutList/PartDrawing';
import { getPartTexts } from '@/components/cutList/partTexts';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { describeBoard, describeGroove, isCuttable, type CutPart } from '@core/cutList';

export function PanelDetails({ part }: { part: CutPart }) {
  const display = useLengthDisplay();
  const { unit } = display;
  const { finishedSize, cutSize, edges, edgeBand } = getPartTexts(part, display);
  return (
    <>
      <FactRow label="Finished size" value={`${finishedSize} ${unit}`} />
      <FactRow label="Cut size" value={isCuttable(part) ? `${cutSize} ${unit}` : cutSize} />
      <FactRow label="Board" value={describeBoard(part, unit)} />
      <FactRow label="Bands" value={edgeBand ? `${edges} · ${edgeBand}` : edges} />
      {part.grooves.map((groove, index) => (
        <FactRow key={index} label="Groove" value={describeGroove(groove, unit)} />
      ))}
      <PartDrawing part={part} unit={unit} />
    </>
  );
}
