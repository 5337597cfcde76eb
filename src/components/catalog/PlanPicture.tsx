import memoize from 'lodash/memoize';

import { DeferredDesignPicture } from '@/components/drawing';
import type { PlanTemplate } from '@core/catalog';
import { createPlanProject, generateDesign } from '@core/project';

const getDefaultDesign = memoize((template: PlanTemplate) =>
  generateDesign(createPlanProject(template, { itemId: template.id, unit: 'mm' })),
);

/** A plan at its default size. It fills its parent. */
export function PlanPicture({ template }: { template: PlanTemplate }) {
  return <DeferredDesignPicture source={template} getDesign={getDefaultDesign} fronts="ajar" />;
}
