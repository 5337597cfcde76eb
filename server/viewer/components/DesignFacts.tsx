import { getMeasuredBox } from '../../../core/drawing';
import { AXES } from '../../../core/geometry';
import { describeOverallSize, listDesignFinishes } from '../../../core/share/designSummary';
import { finishes } from '../../../core/theme';
import type { Design, Unit } from '../../../core/types';
import { formatLengthValue } from '../../../core/units';

const AXIS_NAMES = { x: 'Width', y: 'Height', z: 'Depth' };

/** The design's size, as its dimension lines measure it, and its finishes. */
export function DesignFacts({ design, unit }: { design: Design; unit: Unit }) {
  const { size } = getMeasuredBox(design.items).bounds;
  const overallSize = describeOverallSize(design, unit);
  return (
    <>
      <section class="fact">
        <h2 class="fact-title">{design.items.length > 1 ? 'Overall size' : 'Size'}</h2>
        <dl class="stats">
          {AXES.map((axis) => (
            <div key={axis}>
              <dt>{`${AXIS_NAMES[axis]}, ${unit}`}</dt>
              <dd>{formatLengthValue(size[axis], unit)}</dd>
            </div>
          ))}
        </dl>
        {overallSize && <p class="caption overall-size">{overallSize}</p>}
      </section>
      <FinishList design={design} />
    </>
  );
}

function FinishList({ design }: { design: Design }) {
  const designFinishes = listDesignFinishes(design);
  if (designFinishes.length === 0) return null;
  return (
    <section class="fact">
      <h2 class="fact-title">Finishes</h2>
      <ul class="finishes">
        {designFinishes.map(({ finishId, name, uses }) => (
          <li key={name}>
            <span
              class={finishes[finishId].hasWoodGrain ? 'swatch grain' : 'swatch'}
              style={{ backgroundColor: finishes[finishId].color }}
            />
            <div>
              <strong>{name}</strong>
              <p class="caption">{uses}</p>
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
