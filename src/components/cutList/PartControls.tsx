import { Button, ListGroup, Notice, SectionHeader, SwitchRow } from '@/components/ui';
import type { DraftCutList } from '@/hooks/useCutList';
import { useDraftActions } from '@/hooks/useDraft';
import {
  describeEdgeBand,
  describeEdgePosition,
  findLinkedParts,
  getEdgeName,
  hasPartOverride,
  overridePart,
  resetPart,
  type CutPart,
} from '@core/cutList';
import { EDGE_KEYS, type PartOverride, type Unit } from '@core/types';

interface PartControlsProps {
  projectId: string;
  project: DraftCutList;
  part: CutPart;
  unit: Unit;
}

/** Changes the part's bands and grain lock in the project's draft. */
export function PartControls({ projectId, project, part, unit }: PartControlsProps) {
  const { edit } = useDraftActions(projectId);
  const changePart = (change: PartOverride) =>
    edit((content) => overridePart(content, part, change));
  const isReadOnly = project.readOnlyMessage !== null;
  const linkedCodes = findLinkedParts(project.cutList.parts, part).map(({ code }) => code);

  return (
    <>
      {project.readOnlyMessage && (
        <Notice icon="lock-closed" title="Read-only" message={project.readOnlyMessage} />
      )}
      <SectionHeader title="Edge bands" detail={describeEdgeBand(part.edgeBand, unit)} />
      <ListGroup>
        {EDGE_KEYS.map((edgeKey) => (
          <SwitchRow
            key={edgeKey}
            title={`${getEdgeName(edgeKey)} · ${describeEdgePosition(part, edgeKey)} edge`}
            value={part.edges[edgeKey]}
            onChange={(isBanded) => changePart({ edges: { ...part.edges, [edgeKey]: isBanded } })}
            disabled={isReadOnly}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title="Lock grain"
          subtitle={
            part.grainLocked
              ? "Its length follows the sheet's grain."
              : 'It may be turned on the sheet to save material.'
          }
          value={part.grainLocked}
          onChange={(grainLocked) => changePart({ grainLocked })}
          disabled={isReadOnly}
        />
      </ListGroup>
      {linkedCodes.length > 0 && !isReadOnly && (
        <Notice message={`Changes here also apply to ${linkedCodes.join(', ')}.`} />
      )}
      {hasPartOverride(project.content, part) && !isReadOnly && (
        <Button
          label="Reset bands and grain"
          variant="secondary"
          icon="refresh-outline"
          onPress={() => edit((content) => resetPart(content, part))}
        />
      )}
    </>
  );
}
